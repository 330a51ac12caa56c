import { buildDates, buildEvent, buildTimes } from '@dev/testing/events';

import { findNearestOccurrenceDate, getOccurrenceDates, getOccurrenceInstants } from './recurrence';
import type { CalendarEvent } from './types';

function listDates(firstDate: string, fields: Partial<CalendarEvent>, toDate: string): string[] {
  const event = buildEvent({ ...buildDates(firstDate), ...fields });
  return getOccurrenceDates(event, { fromDate: '2020-01-01', toDate });
}

function getStart(event: CalendarEvent, date: string): string | undefined {
  return getOccurrenceInstants(event, date)?.start.toISOString();
}

test('a daily event keeps its wall-clock time when daylight saving ends', () => {
  const event = buildEvent({ ...buildTimes('2026-10-24', '07:30', '08:00'), recurrence: 'daily' });

  expect(getStart(event, '2026-10-24')).toBe('2026-10-24T05:30:00.000Z');
  expect(getStart(event, '2026-10-25')).toBe('2026-10-25T06:30:00.000Z');
});

test('an occurrence in the skipped hour moves forward, and does not end before it starts', () => {
  const event = buildEvent({ ...buildTimes('2027-03-27', '02:30', '03:00'), recurrence: 'daily' });
  const expectedInstant = new Date('2027-03-28T01:30:00Z');

  const instants = getOccurrenceInstants(event, '2027-03-28');

  expect(instants).toEqual({ start: expectedInstant, end: expectedInstant });
});

test('the 31st falls on the last day of a shorter month', () => {
  const dates = listDates('2027-03-31', { recurrence: 'monthly' }, '2027-06-30');

  expect(dates).toEqual(['2027-03-31', '2027-04-30', '2027-05-31', '2027-06-30']);
});

test('29 February falls on the 28th outside leap years', () => {
  const dates = listDates('2024-02-29', { recurrence: 'yearly' }, '2028-12-31');

  expect(dates).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
});

test('deleting one week keeps the weeks around it', () => {
  const fields: Partial<CalendarEvent> = { recurrence: 'weekly', excluded_dates: ['2027-03-10'] };

  expect(listDates('2027-03-03', fields, '2027-03-17')).toEqual(['2027-03-03', '2027-03-17']);
});

test.each([
  [2, '2027-01-09', ['2027-01-09', '2027-02-13', '2027-03-13']],
  [-1, '2027-01-30', ['2027-01-30', '2027-02-27', '2027-03-27']],
] as const)('week %i of the month selects that Saturday', (week, firstDate, expectedDates) => {
  const fields = { recurrence: 'monthly', recurrence_week_of_month: week } as const;

  expect(listDates(firstDate, fields, '2027-03-31')).toEqual(expectedDates);
});

test('every second week counts weeks from Monday', () => {
  const dates = listDates(
    '2027-03-07',
    { recurrence: 'weekly', recurrence_interval: 2, recurrence_weekdays: [1, 7] },
    '2027-03-28',
  );

  expect(dates).toEqual(['2027-03-07', '2027-03-15', '2027-03-21']);
});

test('the end date is inclusive', () => {
  const fields = { recurrence: 'daily', recurrence_end_date: '2027-03-04' } as const;

  expect(listDates('2027-03-03', fields, '2027-12-31')).toEqual(['2027-03-03', '2027-03-04']);
});

test.each([
  ['2020-01-01', '2027-03-03'],
  ['2027-03-04', '2027-03-17'],
  ['2030-01-01', '2027-03-24'],
])('the occurrence nearest to %s is on %s', (date, expectedDate) => {
  const event = buildEvent({
    recurrence: 'weekly',
    recurrence_end_date: '2027-03-30',
    excluded_dates: ['2027-03-10'],
  });

  expect(findNearestOccurrenceDate(event, date)).toBe(expectedDate);
});
