import { buildEvent, buildTimes } from '@dev/testing/events';
import fc from 'fast-check';

import { getEventValues, getWeeksOfMonth } from './eventValues';
import { expandOccurrences } from './occurrences';
import { listDates } from './periods';
import { getFirstSpan, getOccurrenceDates, getOccurrenceInstants } from './recurrence';
import { buildSuccessor } from './seriesEdits';
import type { CalendarEvent, DateRange } from './types';

import { addCalendarDays } from '@/lib/calendarDates';

const OPTIONS = { seed: 20270328, numRuns: 150 };
const DAY_MS = 86_400_000;
// Both hemispheres, no daylight saving, a 30-minute shift, and both sides of the date line.
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const timeZones = fc.constantFrom(...TIME_ZONES);
const dates = fc.nat(900).map((dayCount) => addCalendarDays('2026-01-01', dayCount));
const ranges = fc
  .tuple(dates, fc.nat(400))
  .map(([fromDate, dayCount]) => ({ fromDate, toDate: addCalendarDays(fromDate, dayCount) }));
const series = fc
  .record({
    date: dates,
    // None of TIME_ZONES skips these times.
    time: fc.constantFrom('00:00', '01:30', '03:00', '07:30', '12:00', '23:30'),
    timeZone: timeZones,
    recurrence: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
    interval: fc.integer({ min: 1, max: 4 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    usesWeekOfMonth: fc.boolean(),
    lengthDays: fc.option(fc.nat(700)),
    excludedOffsets: fc.array(fc.nat(30), { maxLength: 5 }),
  })
  .map(({ date, time, ...rule }) =>
    buildEvent({
      ...buildTimes(date, time, '23:45', rule.timeZone),
      recurrence: rule.recurrence,
      recurrence_interval: rule.interval,
      recurrence_weekdays: rule.weekdays,
      recurrence_week_of_month: rule.usesWeekOfMonth ? getWeeksOfMonth(date).pop()! : null,
      recurrence_end_date: rule.lengthDays === null ? null : addCalendarDays(date, rule.lengthDays),
      excluded_dates: rule.excludedOffsets.map((offset) => addCalendarDays(date, offset)),
    }),
  );

const formatters = new Map(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

/** `yyyy-MM-dd HH:mm`, from Intl and not from the code under test. */
function formatInZone(instant: Date, timeZone: string): string {
  return formatters.get(timeZone)!.format(instant);
}

/** Judges one date by the rule's definition, where the code under test generates dates. */
function matchesRule(event: CalendarEvent, dateText: string): boolean {
  const first = new Date(formatInZone(new Date(event.start_at!), event.time_zone).slice(0, 10));
  const date = new Date(dateText);
  const dayCount = (date.getTime() - first.getTime()) / DAY_MS;
  if (event.excluded_dates.includes(dateText)) return false;
  if (dayCount <= 0) return dayCount === 0;
  if (event.recurrence_end_date && dateText > event.recurrence_end_date) return false;

  const interval = event.recurrence_interval;
  const [weekday, firstWeekday] = [date.getUTCDay() || 7, first.getUTCDay() || 7];
  if (event.recurrence === 'daily') return dayCount % interval === 0;
  if (event.recurrence === 'weekly') {
    const weekdays = event.recurrence_weekdays.length ? event.recurrence_weekdays : [firstWeekday];
    const weekCount = Math.floor((dayCount + firstWeekday - 1) / 7);
    return weekdays.includes(weekday) && weekCount % interval === 0;
  }
  const monthCount =
    (date.getUTCFullYear() - first.getUTCFullYear()) * 12 +
    date.getUTCMonth() -
    first.getUTCMonth();
  if (monthCount % (event.recurrence === 'yearly' ? interval * 12 : interval) !== 0) return false;
  const day = date.getUTCDate();
  const lastDay = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0)).getUTCDate();
  const week = event.recurrence_week_of_month;
  if (week === null) return day === Math.min(first.getUTCDate(), lastDay);
  return (
    weekday === firstWeekday && (week === -1 ? day + 7 > lastDay : Math.ceil(day / 7) === week)
  );
}

function listStarts(event: CalendarEvent, range: DateRange): Date[] {
  return getOccurrenceDates(event, range).map((date) => getOccurrenceInstants(event, date)!.start);
}

test('the dates are exactly those that match the rule', () => {
  fc.assert(
    fc.property(series, ranges, (event, range) => {
      const expectedDates = listDates(range).filter((date) => matchesRule(event, date));

      expect(getOccurrenceDates(event, range)).toEqual(expectedDates);
    }),
    OPTIONS,
  );
});

test('every occurrence starts at the same wall-clock time in the event’s zone', () => {
  fc.assert(
    fc.property(series, ranges, (event, range) => {
      const time = formatInZone(new Date(event.start_at!), event.time_zone).slice(11);
      const expectedStarts = getOccurrenceDates(event, range).map((date) => `${date} ${time}`);

      const starts = listStarts(event, range).map((start) => formatInZone(start, event.time_zone));

      expect(starts).toEqual(expectedStarts);
    }),
    OPTIONS,
  );
});

test('a viewer in any zone sees each occurrence once, at its local time', () => {
  fc.assert(
    fc.property(series, ranges, timeZones, (event, range, timeZone) => {
      const isInRange = (start: string) => start >= range.fromDate && start <= `${range.toDate} 24`;
      const expectedStarts = listStarts(event, {
        fromDate: addCalendarDays(range.fromDate, -5),
        toDate: addCalendarDays(range.toDate, 5),
      }).map((start) => formatInZone(start, timeZone));

      const starts = expandOccurrences([event], range, timeZone).map(
        ({ startDate, startTime }) => `${startDate} ${startTime}`,
      );

      expect(starts.filter(isInRange)).toEqual(expectedStarts.filter(isInRange));
    }),
    OPTIONS,
  );
});

test('splitting a series without a change keeps every occurrence', () => {
  fc.assert(
    fc.property(series, fc.nat(), (event, index) => {
      const fromDate = getFirstSpan(event).startDate;
      const range = { fromDate, toDate: addCalendarDays(fromDate, 500) };
      const laterDates = getOccurrenceDates(event, range).filter((date) => date > fromDate);
      fc.pre(laterDates.length > 0);
      const date = laterDates[index % laterDates.length]!;

      const ended = { ...event, recurrence_end_date: addCalendarDays(date, -1) };
      const successor = buildSuccessor({ event, date, values: getEventValues(event, date) }, 'id');

      expect([...listStarts(ended, range), ...listStarts(successor, range)]).toEqual(
        listStarts(event, range),
      );
    }),
    OPTIONS,
  );
});
