import { buildTask } from '@dev/testing/points';
import { buildFamily, buildMember, buildTables } from '@dev/testing/records';

import { taskReminderSource } from './reminders';
import type { Task } from './types';

import { i18n } from '@/i18n';
import type { Member } from '@/lib/api/types';

const DUE_AT = '2027-01-12T17:00:00Z';
const parent = buildMember({ id: 'parent' });
const child = buildMember({ id: 'child', role: 'child' });
const youngChild = buildMember({ id: 'young', role: 'child', user_id: null });

function getReminders(member: Member, fields: Partial<Task>) {
  const task = buildTask({
    due_at: DUE_AT,
    has_due_time: true,
    created_by_id: 'parent',
    ...fields,
  });
  return taskReminderSource.getReminders({
    tables: buildTables({ tasks: [task], members: [parent, child, youngChild] }),
    family: buildFamily(),
    member,
    now: new Date('2027-01-12T09:00:00Z'),
    t: i18n.t,
  });
}

test('the reminder fires at the due time', () => {
  const reminders = getReminders(child, { assignee_id: child.id });

  expect(reminders).toMatchObject([{ trigger: { type: 'date', timestamp: Date.parse(DUE_AT) } }]);
});

test.each([
  ['child', ['child']],
  ['young', ['parent']],
  [null, ['parent']],
])('a task assigned to %s reminds %j', (assignee_id, expectedIds) => {
  const reminded = [parent, child].filter(
    (member) => getReminders(member, { assignee_id }).length > 0,
  );

  expect(reminded.map(({ id }) => id)).toEqual(expectedIds);
});

test.each<Partial<Task>>([
  { status: 'done' },
  { has_due_time: false },
  { due_at: '2027-01-12T08:59:00Z' },
])('a task with %j has no reminder', (fields) => {
  expect(getReminders(child, { assignee_id: child.id, ...fields })).toEqual([]);
});
