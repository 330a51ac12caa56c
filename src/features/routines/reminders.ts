import { findRun } from './selectors';
import { planTriggers } from './triggers';

import { getWallClock } from '@/lib/calendarDates';
import { getPhoneTimeZone } from '@/lib/dates';
import type { Reminder, LocalReminderSource } from '@/lib/reminders/types';
import { isParent } from '@/lib/roles';
import { getRecords, getTable } from '@/lib/sync/records';

/** Reminds the assignee, or the parents when the assignee has no login. */
export const routineReminderSource: LocalReminderSource = {
  collections: ['routines', 'routine-runs'],
  getReminders({ tables, family, member, now, t }) {
    const today = getWallClock(now, family.time_zone).date;
    const runs = getRecords(tables, 'routine-runs');

    return getRecords(tables, 'routines').flatMap((routine): Reminder[] => {
      const { id, reminder_time, assignee_id } = routine;
      const assignee = getTable(tables, 'members').get(assignee_id ?? '');
      if (!reminder_time || !assignee) return [];
      const isOwn = assignee.id === member.id;
      if (!isOwn && !(isParent(member) && assignee.user_id === null)) return [];

      const triggers = planTriggers(routine, reminder_time, {
        now,
        familyTimeZone: family.time_zone,
        phoneTimeZone: getPhoneTimeZone(),
        finishedDate: findRun(runs, id, today)?.completed ? today : null,
      });
      return triggers.map(({ key, trigger }) => ({
        key: `routine/${id}/${key}`,
        category: 'tasks',
        title: routine.name,
        body: isOwn
          ? t('routines.reminderBody')
          : t('routines.reminderBodyFor', { name: assignee.display_name }),
        trigger,
        destination: { name: 'Routine', params: { routineId: id } },
      }));
    });
  },
};
