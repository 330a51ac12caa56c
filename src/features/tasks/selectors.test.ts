import { buildTask } from '@dev/testing/points';

import { describeTask, isOverdue } from './descriptions';
import { getOpenTasks, getTasksAwaitingApproval, groupOpenTasks } from './selectors';
import type { Task } from './types';

import { i18n } from '@/i18n';

const timeZone = 'Europe/Berlin';
// Tuesday, 10:00 in Berlin.
const now = new Date('2027-01-12T09:00:00Z');

function getTitles(tasks: Task[]): string[] {
  return tasks.map(({ title }) => title);
}

test.each([
  ['2027-01-02T11:00:00Z', 'today'],
  ['2027-01-12T22:59:00Z', 'today'],
  ['2027-01-12T23:00:00Z', 'week'],
  ['2027-01-19T22:59:00Z', 'week'],
  ['2027-01-19T23:00:00Z', 'later'],
  [null, 'undated'],
])('a task due at %s is grouped under %s in the family’s zone', (due_at, expectedKey) => {
  const groups = groupOpenTasks([buildTask({ due_at })], now, timeZone);

  expect(groups.find(({ items }) => items.length > 0)?.key).toBe(expectedKey);
});

test('a member’s open tasks are the overdue, today’s, undated and upcoming ones, in order', () => {
  const assignee_id = 'child';
  const tasks = [
    buildTask({ assignee_id, title: 'Undated' }),
    buildTask({ assignee_id, title: 'Today', due_at: '2027-01-12T11:00:00Z' }),
    buildTask({ assignee_id, title: 'Overdue', due_at: '2027-01-10T11:00:00.5Z' }),
    buildTask({ assignee_id, title: 'Tomorrow', due_at: '2027-01-13T11:00:00Z' }),
    buildTask({ assignee_id, title: 'Finished', status: 'approved' }),
    buildTask({ assignee_id: 'sibling', title: 'A sibling’s' }),
  ];

  const openTasks = getOpenTasks(tasks, assignee_id, now, timeZone);

  expect(getTitles(openTasks)).toEqual(['Overdue', 'Today', 'Undated', 'Tomorrow']);
});

test('a member’s open tasks omit a repetition that is not available yet', () => {
  const task = buildTask({ assignee_id: 'child', repeat: 'daily', available_on: '2027-01-13' });

  expect(getOpenTasks([task], 'child', now, timeZone)).toEqual([]);
});

test('tasks await approval oldest first', () => {
  const tasks = [
    buildTask({ title: 'Newer', status: 'done', completed_at: '2027-01-12T08:00:00Z' }),
    buildTask({ title: 'Older', status: 'done', completed_at: '2027-01-11T08:00:00Z' }),
    buildTask({ title: 'Open' }),
  ];

  expect(getTitles(getTasksAwaitingApproval(tasks))).toEqual(['Older', 'Newer']);
});

test.each([
  ['2027-01-12T07:00:00Z', true, true],
  ['2027-01-12T07:00:00Z', false, false],
  ['2027-01-11T11:00:00Z', false, true],
])('due at %s with has_due_time %s: overdue is %s', (due_at, has_due_time, expected) => {
  expect(isOverdue(buildTask({ due_at, has_due_time }), { now, timeZone })).toBe(expected);
});

test.each<[Partial<Task>, string]>([
  [{ due_at: '2027-01-12T11:00:00Z' }, 'Due today'],
  [{ due_at: '2027-01-11T11:00:00Z' }, 'Due yesterday'],
  [{ due_at: '2027-01-09T11:00:00Z' }, '3 days late'],
  [{ due_at: '2027-01-14T11:00:00Z', requires_photo: true }, 'Thursday · With photo'],
  [
    { due_at: '2027-01-12T11:00:00Z', repeat: 'daily', rotation_ids: ['a', 'b'] },
    'Daily · takes turns',
  ],
  [{ send_back_reason: 'The bed too' }, 'Sent back: The bed too'],
])('%j is described as "%s"', (fields, expectedText) => {
  expect(describeTask(buildTask(fields), { now, timeZone }, i18n.t)).toBe(expectedText);
});
