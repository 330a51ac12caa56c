import { buildRoutine, buildRun } from '@dev/testing/points';
import { buildFamily, buildMember, buildTables } from '@dev/testing/records';

import { routineReminderSource } from './reminders';
import type { RoutineRun } from './types';

import { i18n } from '@/i18n';
import type { Member } from '@/lib/api/types';

const parent = buildMember();
const child = buildMember({ id: 'child', role: 'child' });

/** For a routine at 07:30 on Saturdays and Sundays, early on Saturday, 24 October 2026. */
function getReminderTimes(member: Member, assignee: Member, runs: RoutineRun[] = []): string[] {
  const routine = buildRoutine({ weekdays: [6, 7], reminder_time: '07:30:00' });
  const reminders = routineReminderSource.getReminders({
    tables: buildTables({ routines: [routine], 'routine-runs': runs, members: [parent, assignee] }),
    family: buildFamily(),
    member,
    now: new Date('2026-10-24T04:00:00Z'),
    t: i18n.t,
  });
  return reminders.map(({ trigger }) =>
    trigger.type === 'date' ? new Date(trigger.timestamp).toISOString().slice(0, 16) : trigger.type,
  );
}

test('reminders keep the family’s wall-clock time across daylight saving', () => {
  expect(getReminderTimes(child, child)).toEqual([
    '2026-10-24T05:30',
    '2026-10-25T06:30',
    '2026-10-31T06:30',
  ]);
});

test('a routine that is finished today stays silent today', () => {
  expect(getReminderTimes(child, child, [buildRun('2026-10-24')])[0]).toBe('2026-10-25T06:30');
});

test('a parent is not reminded for a child with a login', () => {
  expect(getReminderTimes(parent, child)).toEqual([]);
});

test('a parent is reminded for a child without a login', () => {
  expect(getReminderTimes(parent, { ...child, user_id: null })).toHaveLength(3);
});
