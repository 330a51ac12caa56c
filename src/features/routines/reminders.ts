import { findRun, isScheduledOn } from './selectors';

import { addCalendarDays, getInstant, getWallClock } from '@/lib/calendarDates';
import type { Reminder, ReminderSource } from '@/lib/reminders/types';
import { isParent } from '@/lib/roles';
import { getRecords, getTable } from '@/lib/sync/records';

// Single dates instead of a repeating trigger, so that a finished routine stays silent.
const DAY_COUNT = 8;

/** Reminds the assignee, or the parents when the assignee has no login. */
export const routineReminderSource: ReminderSource = {
  collections: ['routines', 'routine-runs'],
  getReminders({ tables, family, member, now, t }) {
    const today = getWallClock(now, family.time_zone).date;
    const dates = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index));
    const runs = getRecords(tables, 'routine-runs');

    return getRecords(tables, 'routines').flatMap((routine) => {
      const { id, reminder_time, assignee_id } = routine;
      const assignee = getTable(tables, 'members').get(assignee_id ?? '');
      if (!reminder_time || !assignee) return [];
      const isOwn = assignee.id === member.id;
      if (!isOwn && !(isParent(member) && assignee.user_id === null)) return [];

      const isDoneToday = findRun(runs, id, today)?.completed;
      const body = isOwn
        ? t('routines.reminderBody')
        : t('routines.reminderBodyFor', { name: assignee.display_name });
      return dates.flatMap((date): Reminder[] => {
        if (!isScheduledOn(routine, date) || (date === today && isDoneToday)) return [];
        const timestamp = getInstant(date, reminder_time, family.time_zone).getTime();
        if (timestamp <= now.getTime()) return [];
        return [
          {
            key: `routine/${id}/${date}`,
            category: 'tasks',
            title: routine.name,
            body,
            trigger: { type: 'date', timestamp },
            destination: { name: 'Routine', params: { routineId: id } },
          },
        ];
      });
    });
  },
};
