import type { TFunction } from 'i18next';

import type { Task } from './types';

import { countDaysBetween, getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatRelativeDay, getPhoneTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/details';

interface Clock {
  now: Date;
  timeZone: string;
}

export function isOverdue(task: Task, { now, timeZone }: Clock): boolean {
  if (task.status !== 'open' || task.due_at === null) return false;
  const dueAt = new Date(task.due_at);
  if (dueAt > now) return false;
  return task.has_due_time || getWallClock(dueAt, timeZone).date < getWallClock(now, timeZone).date;
}

/** "Due 18:00", "Due yesterday", "Thursday" or "Tomorrow, 18:00", in the family's time zone. */
export function describeDueDate(task: Task, { now, timeZone }: Clock, t: TFunction): string | null {
  if (task.due_at === null) return null;
  const today = getWallClock(now, timeZone).date;
  const due = getWallClock(new Date(task.due_at), timeZone);
  const dayOffset = countDaysBetween(today, due.date);
  if (dayOffset === -1) return t('tasks.dueYesterday');
  if (dayOffset < 0) return t('tasks.daysOverdue', { count: -dayOffset });
  const time = task.has_due_time ? formatClockTime(due.time) : null;
  if (dayOffset === 0) return time ? t('tasks.dueAt', { time }) : t('tasks.dueToday');
  const day = formatRelativeDay(toLocalDate(due.date), toLocalDate(today));
  return time ? `${day}, ${time}` : day;
}

/** "09:00 where you are", for a traveller. Null when the phone's clock matches the family's. */
export function describePhoneTime(task: Task, timeZone: string, t: TFunction): string | null {
  if (task.due_at === null || !task.has_due_time) return null;
  const dueAt = new Date(task.due_at);
  const { time } = getWallClock(dueAt, getPhoneTimeZone());
  if (time === getWallClock(dueAt, timeZone).time) return null;
  return t('tasks.localTime', { time: formatClockTime(time) });
}

/** The line under a task's title in a list. */
export function describeTask(task: Task, clock: Clock, t: TFunction): string {
  if (task.status === 'done') return t('tasks.waitingForParent');
  if (task.status === 'approved') return '';
  if (task.send_back_reason) return t('tasks.sentBack', { reason: task.send_back_reason });
  const isRepeating = task.repeat !== 'none';
  const traits = [
    isRepeating && t(`tasks.repeats.${task.repeat}`),
    isRepeating && task.rotation_ids.length > 1 && t('tasks.takesTurns'),
    task.requires_photo && t('tasks.needsPhoto'),
  ].filter(Boolean);
  const due = describeDueDate(task, clock, t);
  // Lists put today's tasks under "Today", so a line with other content need not repeat it.
  const showsDue = due !== null && (traits.length === 0 || due !== t('tasks.dueToday'));
  return joinDetails(showsDue && due, describePhoneTime(task, clock.timeZone, t), ...traits);
}
