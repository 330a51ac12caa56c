import { useMemo } from 'react';

import { type Occurrence, useDayOccurrences } from '@/features/calendar/public';
import { useNextDose } from '@/features/health/public';
import { getPendingRedemptions, type Redemption } from '@/features/rewards/public';
import { getTodaysRoutines, type Routine, useFamilyToday } from '@/features/routines/public';
import { getOpenTasks, getTasksAwaitingApproval, type Task } from '@/features/tasks/public';
import { getLocalWallClock } from '@/lib/calendarDates';
import { isParent } from '@/lib/roles';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useFamily, useRecords } from '@/store/records';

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
  const now = useNow();
  const member = useCurrentMember();
  const timeZone = useFamily().time_zone;
  const { date } = getLocalWallClock(now);
  const occurrences = useDayOccurrences(date);
  const nextDose = useNextDose();
  const allTasks = useRecords('tasks');
  const allRedemptions = useRecords('redemptions');
  const canApprove = isParent(member);

  const routines = getTodaysRoutines(
    useRecords('routines'),
    useFamilyToday(),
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
