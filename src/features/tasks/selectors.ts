import type { Task } from './types';

import { addCalendarDays, getInstant, getLocalWallClock, getWallClock } from '@/lib/calendarDates';
import { compareStrings } from '@/lib/text';

const DUE_GROUPS = ['today', 'week', 'later', 'undated'] as const;

type DueGroup = (typeof DUE_GROUPS)[number];

interface TaskGroup<Key> {
  key: Key;
  items: Task[];
}

function getDueTimestamp(task: Task): number {
  return task.due_at === null ? Number.MAX_SAFE_INTEGER : Date.parse(task.due_at);
}

function getCompletionTimestamp(task: Task): number {
  return task.completed_at === null ? 0 : Date.parse(task.completed_at);
}

/** Parses each task's timestamp once. Ties are broken by title, and then by id. */
function sortByTimestamp(tasks: readonly Task[], getTimestamp: (task: Task) => number): Task[] {
  return tasks
    .map((task) => ({ task, timestamp: getTimestamp(task) }))
    .sort(
      (first, second) =>
        first.timestamp - second.timestamp ||
        compareStrings(first.task.title, second.task.title) ||
        compareStrings(first.task.id, second.task.id),
    )
    .map(({ task }) => task);
}

/** The first instant of the date that is dayOffset days after today in timeZone. */
function getStartOfDay(now: Date, timeZone: string, dayOffset: number): number {
  const date = addCalendarDays(getWallClock(now, timeZone).date, dayOffset);
  return getInstant(date, '00:00', timeZone).getTime();
}

export function filterByAssignee(tasks: readonly Task[], memberId: string | null): readonly Task[] {
  return memberId === null ? tasks : tasks.filter((task) => task.assignee_id === memberId);
}

/** Open tasks by due date in timeZone, the family's. Overdue ones come first under today. */
export function groupOpenTasks(
  tasks: readonly Task[],
  now: Date,
  timeZone: string,
): TaskGroup<DueGroup>[] {
  const tomorrow = getStartOfDay(now, timeZone, 1);
  const nextWeek = getStartOfDay(now, timeZone, 8);
  const groups: Record<DueGroup, Task[]> = { today: [], week: [], later: [], undated: [] };
  const openTasks = tasks.filter(({ status }) => status === 'open');
  for (const task of sortByTimestamp(openTasks, getDueTimestamp)) {
    const timestamp = getDueTimestamp(task);
    if (task.due_at === null) groups.undated.push(task);
    else if (timestamp < tomorrow) groups.today.push(task);
    else if (timestamp < nextWeek) groups.week.push(task);
    else groups.later.push(task);
  }
  return DUE_GROUPS.map((key) => ({ key, items: groups[key] }));
}

const AGENDA_GROUPS: DueGroup[] = ['today', 'undated', 'week', 'later'];

/**
 * The member's open tasks: those due by today in timeZone, the undated ones, and then the upcoming
 * ones. A finished task's next repetition is left out until its available_on date.
 */
export function getOpenTasks(
  tasks: readonly Task[],
  memberId: string,
  now: Date,
  timeZone: string,
): Task[] {
  const today = getWallClock(now, timeZone).date;
  const availableTasks = filterByAssignee(tasks, memberId).filter(
    ({ available_on }) => available_on === null || available_on <= today,
  );
  const groups = groupOpenTasks(availableTasks, now, timeZone);
  return AGENDA_GROUPS.flatMap((key) => groups.find((group) => group.key === key)?.items ?? []);
}

/** Oldest first. */
export function getTasksAwaitingApproval(tasks: readonly Task[]): Task[] {
  const submitted = tasks.filter(({ status }) => status === 'done');
  return sortByTimestamp(submitted, getCompletionTimestamp);
}

/** Approved tasks by the phone's date of their completion, newest first. */
export function groupApprovedTasks(tasks: readonly Task[]): TaskGroup<string>[] {
  const approved = tasks.filter(({ status }) => status === 'approved');
  const groups: TaskGroup<string>[] = [];
  for (const task of sortByTimestamp(approved, getCompletionTimestamp).reverse()) {
    const key = getLocalWallClock(new Date(getCompletionTimestamp(task))).date;
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.items.push(task);
    else groups.push({ key, items: [task] });
  }
  return groups;
}
