import type { Routine, RoutineRun } from './types';

import { addCalendarDays, getIsoWeekday } from '@/lib/calendarDates';
import { compareStrings } from '@/lib/text';
import { compareByCreation } from '@/lib/timestamps';

export function isScheduledOn(routine: Routine, date: string): boolean {
  return routine.weekdays.includes(getIsoWeekday(date));
}

/** In the order in which they were created. */
export function sortRoutines(routines: readonly Routine[]): Routine[] {
  return [...routines].sort(
    (first, second) => compareByCreation(first, second) || compareStrings(first.id, second.id),
  );
}

/** The assigned routines scheduled on today, the family's date. memberId narrows to one member. */
export function getTodaysRoutines(
  routines: readonly Routine[],
  today: string,
  memberId?: string,
): Routine[] {
  return sortRoutines(routines).filter(
    (routine) =>
      routine.assignee_id !== null &&
      routine.assignee_id === (memberId ?? routine.assignee_id) &&
      isScheduledOn(routine, today),
  );
}

export function findRun(
  runs: readonly RoutineRun[],
  routineId: string,
  date: string,
): RoutineRun | undefined {
  return runs.find((run) => run.date === date && run.routine_id === routineId);
}

export function getRunsByDate(
  runs: readonly RoutineRun[],
  routineId: string,
): Map<string, RoutineRun> {
  return new Map(runs.filter((run) => run.routine_id === routineId).map((run) => [run.date, run]));
}

/** Ignores checks of steps that the routine no longer has. */
export function countCheckedSteps(routine: Routine, run: RoutineRun | undefined): number {
  return routine.steps.filter(({ id }) => run?.completed_steps.includes(id)).length;
}

/** The fields of run after a step is set, by the server's rule. */
export function applyStep(routine: Routine, run: RoutineRun, stepId: string, isChecked: boolean) {
  const otherIds = run.completed_steps.filter((id) => id !== stepId);
  const completed_steps = isChecked ? [...otherIds, stepId] : otherIds;
  const completed = routine.steps.every(({ id }) => completed_steps.includes(id));
  return { completed_steps, completed, is_awarded: run.is_awarded || completed };
}

function getPreviousScheduledDate(routine: Routine, date: string): string {
  const weekday = getIsoWeekday(date);
  const dayCounts = routine.weekdays.map((scheduled) => (weekday - scheduled + 7) % 7 || 7);
  return addCalendarDays(date, -Math.min(...dayCounts));
}

/** Completed scheduled dates in a row. An unfinished today does not end the streak. */
export function getStreak(
  routine: Routine,
  runsByDate: ReadonlyMap<string, RoutineRun>,
  today: string,
): number {
  const getPreviousRun = (date: string) => runsByDate.get(getPreviousScheduledDate(routine, date));
  const todaysRun = runsByDate.get(today);
  let run = todaysRun?.completed ? todaysRun : getPreviousRun(today);
  let streak = 0;
  while (run?.completed) {
    const previousRun = getPreviousRun(run.date);
    // The oldest cached run carries the server's count of the dates before it.
    streak += previousRun ? 1 : Math.max(run.streak, 1);
    run = previousRun;
  }
  return streak;
}
