import { buildTask } from '@dev/testing/points';

import { describeTask } from './descriptions';

import { i18n } from '@/i18n';

test.each([
  ['Europe/Sarajevo', 'Due 18:00'],
  ['America/New_York', 'Due 12:00 · 18:00 where you are'],
])('on a phone in Berlin, a task of a family in %s reads "%s"', (timeZone, expected) => {
  const task = buildTask({ due_at: '2027-01-12T17:00:00Z', has_due_time: true });
  const clock = { now: new Date('2027-01-12T12:00:00Z'), timeZone };

  expect(describeTask(task, clock, i18n.t)).toBe(expected);
});
