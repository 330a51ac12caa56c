import { buildRoutine, buildRun } from '@dev/testing/points';

import { countCheckedSteps, getRunsByDate, getStreak, getTodaysRoutines } from './selectors';
import type { Routine, RoutineRun } from './types';

// A Monday.
const TODAY = '2027-01-11';

function computeStreak(runs: RoutineRun[], routine: Routine = buildRoutine()): number {
  return getStreak(routine, getRunsByDate(runs, routine.id), TODAY);
}

test.each([
  ['no run', [], 0],
  ['today and yesterday', ['2027-01-10', TODAY], 2],
  ['an unfinished today', ['2027-01-09', '2027-01-10'], 2],
  ['a missed yesterday', ['2027-01-08', '2027-01-09'], 0],
  ['a gap before yesterday', ['2027-01-08', '2027-01-10', TODAY], 2],
])('the streak with %s', (_, dates, expectedStreak) => {
  expect(computeStreak(dates.map((date) => buildRun(date)))).toBe(expectedStreak);
});

test('a weekend off keeps the streak', () => {
  const routine = buildRoutine({ weekdays: [1, 2, 3, 4, 5] });

  expect(computeStreak([buildRun('2027-01-08'), buildRun(TODAY)], routine)).toBe(2);
});

test('a streak continues past the cached runs', () => {
  expect(computeStreak([buildRun('2027-01-10', { streak: 90 }), buildRun(TODAY)])).toBe(91);
});

test('a date unchecked offline ends the streak before the server recounts', () => {
  const runs = [buildRun('2027-01-10', { completed: false }), buildRun(TODAY, { streak: 5 })];

  expect(computeStreak(runs)).toBe(1);
});

test('checks of removed steps do not count', () => {
  const run = buildRun(TODAY, { completed_steps: ['Wash', 'Removed'] });

  expect(countCheckedSteps(buildRoutine(), run)).toBe(1);
});

test.each([
  [undefined, ['own', 'sibling']],
  ['child', ['own']],
])('today’s routines for member %s are %j', (memberId, expectedIds) => {
  const routines = [
    buildRoutine({ id: 'own' }),
    buildRoutine({ id: 'sibling', assignee_id: 'sibling' }),
    buildRoutine({ id: 'weekend', weekdays: [6, 7] }),
    buildRoutine({ id: 'unassigned', assignee_id: null }),
  ];

  expect(getTodaysRoutines(routines, TODAY, memberId).map(({ id }) => id)).toEqual(expectedIds);
});
