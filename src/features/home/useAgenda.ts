import { useMemo } from 'react';

import { type Occurrence, useDayOccurrences } from '@/features/calendar/public';
import { useNextDose } from '@/features/health/public';
import { getPendingRedemptions, type Redemption } from '@/features/rewards/public';
import { getTodaysRoutines, type Routine } from '@/features/routines/public';
import { getOpenTasks, getTasksAwaitingApproval, type Task } from '@/features/tasks/public';
import { getLocalWallClock } from '@/lib/calendarDates';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useRecords } from '@/store/records';

/** What the signed-in member has on today. */
export interface Agenda {
  /** Today in the phone's time zone, as in the calendar. */
  date: string;
  occurrences: readonly Occurrence[];
  routines: Routine[];
  tasks: Task[];
  submittedTasks: Task[];
  redemptions: Redemption[];
  isEmpty: boolean;
}

export function useAgenda(): Agenda {
  const { now, today, timeZone } = useFamilyClock();
  const member = useCurrentMember();
  const { date } = getLocalWallClock(now);
  const occurrences = useDayOccurrences(date);
  const nextDose = useNextDose();
  const allTasks = useRecords('tasks');
  const allRedemptions = useRecords('redemptions');
  const canApprove = isParent(member);

  const routines = getTodaysRoutines(
    useRecords('routines'),
    today,
    canApprove ? undefined : member.id,
  );
  const tasks = useMemo(
    () => getOpenTasks(allTasks, member.id, now, timeZone),
    [allTasks, member.id, now, timeZone],
  );
  const submittedTasks = canApprove ? getTasksAwaitingApproval(allTasks) : [];
  const redemptions = canApprove ? getPendingRedemptions(allRedemptions) : [];
  const lists = { occurrences, routines, tasks, submittedTasks, redemptions };
  const isEmpty = !nextDose && Object.values(lists).every((list) => list.length === 0);
  return { ...lists, date, isEmpty };
}
