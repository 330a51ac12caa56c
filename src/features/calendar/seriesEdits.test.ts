import { buildDates, buildEvent } from '@dev/testing/events';

import { createEventSchema } from './eventSchema';
import {
  adaptRuleToStart,
  applyValues,
  type EventValues,
  getEventValues,
  moveStart,
} from './eventValues';
import { getOccurrenceDates } from './recurrence';
import { buildException, buildSuccessor, getEventChanges, getEditScopes } from './seriesEdits';
import type { CalendarEvent } from './types';

const weekly = buildEvent({ recurrence: 'weekly' });

function buildEdit(event: CalendarEvent, date: string, changes: Partial<EventValues> = {}) {
  return { event, date, values: { ...getEventValues(event, date), ...changes } };
}

/** The edit that the editor produces when the user picks another start. */
function buildMove(event: CalendarEvent, date: string, newDate: string, newTime?: string) {
  const { timing, rule } = getEventValues(event, date);
  return buildEdit(event, date, {
    timing: moveStart(timing, newDate, newTime ?? timing.start_time),
    rule: newDate === date ? rule : adaptRuleToStart(rule, newDate),
  });
}

function listDates(event: CalendarEvent, toDate: string): string[] {
  return getOccurrenceDates(event, { fromDate: '2027-01-01', toDate });
}

describe('all occurrences', () => {
  test('a new title sends only the title', () => {
    const edit = buildEdit(weekly, '2027-03-17', { title: 'Diving' });

    expect(getEventChanges(edit)).toEqual({ title: 'Diving' });
  });

  test('a new time, chosen in summer, applies from the first date in winter', () => {
    const changes = getEventChanges(buildMove(weekly, '2027-06-02', '2027-06-02', '18:00'));

    expect(changes).toMatchObject({
      start_at: '2027-03-03T17:00:00.000Z',
      end_at: '2027-03-03T18:00:00.000Z',
    });
  });

  test('a skipped week stays skipped on another weekday', () => {
    const event = { ...weekly, excluded_dates: ['2027-03-10'] };

    const changes = getEventChanges(buildMove(event, '2027-03-17', '2027-03-18'));

    expect(listDates({ ...event, ...changes }, '2027-03-20')).toEqual(['2027-03-04', '2027-03-18']);
  });

  test('the second Saturday moves to the third Sunday in earlier months too', () => {
    const rule = { recurrence: 'monthly', recurrence_week_of_month: 2 } as const;
    const event = buildEvent({ ...buildDates('2027-01-09'), ...rule });

    const changes = getEventChanges(buildMove(event, '2027-05-08', '2027-05-16'));

    expect(listDates({ ...event, ...changes }, '2027-02-28')).toEqual(['2027-01-17', '2027-02-21']);
  });
});

test('one occurrence becomes a single event at its new time', () => {
  const exception = buildException(buildMove(weekly, '2027-03-10', '2027-03-11', '09:00'), 'id');

  expect(exception).toMatchObject({
    recurrence: 'none',
    start_at: '2027-03-11T08:00:00.000Z',
    series_id: weekly.id,
    original_date: '2027-03-10',
  });
});

test('a series on the 31st that is split on 30 April stays on the 31st', () => {
  const event = buildEvent({ ...buildDates('2027-03-31'), recurrence: 'monthly' });

  const successor = buildSuccessor(buildEdit(event, '2027-04-30'), 'id');

  expect(listDates(successor, '2027-05-31')).toEqual(['2027-04-30', '2027-05-31']);
});

test('a new series starts on the first of its weekdays', () => {
  const values = getEventValues(weekly, '2027-03-03');
  const rule = { ...values.rule, recurrence_weekdays: [1, 5] };

  const event = applyValues(weekly, { ...values, rule });

  expect(listDates(event, '2027-03-08')).toEqual(['2027-03-05', '2027-03-08']);
});

test.each([
  ['a later occurrence', '2027-03-10', 1, ['this', 'following', 'all']],
  ['the first occurrence', '2027-03-03', 1, ['this', 'all']],
  ['a changed rule', '2027-03-10', 2, ['following', 'all']],
])('the scopes for %s', (_, date, interval, expectedScopes) => {
  const rule = { ...getEventValues(weekly, date).rule, recurrence_interval: interval };

  expect(getEditScopes(buildEdit(weekly, date, { rule }))).toEqual(expectedScopes);
});

describe('a series on Wednesdays and Fridays', () => {
  const event = buildEvent({ recurrence: 'weekly', recurrence_weekdays: [3, 5] });

  test.each([
    ['another weekday', '2027-03-10', '2027-03-11', ['this']],
    ['one of its weekdays', '2027-03-10', '2027-03-17', ['this', 'following']],
    ['a later first date', '2027-03-03', '2027-03-12', ['this', 'all']],
    ['another time', '2027-03-10', '2027-03-10', ['this', 'following', 'all']],
  ])('the scopes for a move to %s', (_, date, newDate, expectedScopes) => {
    expect(getEditScopes(buildMove(event, date, newDate, '18:00'))).toEqual(expectedScopes);
  });

  test('keeps its dates when all occurrences get a new time', () => {
    const changes = getEventChanges(buildMove(event, '2027-03-12', '2027-03-12', '18:00'));

    expect(changes).toMatchObject({
      start_at: '2027-03-03T17:00:00.000Z',
      recurrence_weekdays: [3, 5],
    });
  });

  test('keeps both weekdays when its first date moves', () => {
    const changes = getEventChanges(buildMove(event, '2027-03-03', '2027-03-12'));

    expect(listDates({ ...event, ...changes }, '2027-03-17')).toEqual(['2027-03-12', '2027-03-17']);
  });

  test('moves to new weekdays from its first week on', () => {
    const edit = buildMove(event, '2027-03-10', '2027-03-11');
    edit.values.rule = { ...edit.values.rule, recurrence_weekdays: [4, 5] };

    const changes = getEventChanges(edit);

    expect(listDates({ ...event, ...changes }, '2027-03-07')).toEqual(['2027-03-04', '2027-03-05']);
  });
});

describe('validation', () => {
  const values = { ...getEventValues(weekly, '2027-03-03'), copiesToPhone: false };

  test.each<[string, Partial<EventValues>]>([
    ['title', { title: ' ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['timing', { timing: { ...values.timing, end_time: '15:59' } }],
    ['timing', { timing: { ...values.timing, all_day: true, end_date: '2027-03-02' } }],
    ['timing', { timing: { ...values.timing, end_date: '2028-03-05' } }],
    ['rule', { rule: { ...values.rule, recurrence_end_date: '2027-03-02' } }],
  ])('an invalid %s gets a field error (case %#)', (expectedField, changes) => {
    const result = createEventSchema(null).safeParse({ ...values, ...changes });

    expect(result.error?.issues.map(({ path }) => path[0])).toEqual([expectedField]);
  });

  test('an event may end when it starts', () => {
    const timing = { ...values.timing, end_time: values.timing.start_time };

    expect(createEventSchema(null).safeParse({ ...values, timing }).success).toBe(true);
  });
});
