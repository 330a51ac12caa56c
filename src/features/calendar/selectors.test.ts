import { buildDates, buildEvent, buildTimes } from '@dev/testing/events';
import { buildFamily, buildMember, buildTables } from '@dev/testing/records';

import { findConflicts } from './conflicts';
import { getAdjacentDate, getMonthRange, splitIntoWeeks } from './periods';
import { getDayOccurrences, getOccurrenceDestination, getOccurrencesByDate } from './selectors';
import type { CalendarEvent } from './types';

import type { RecordOf } from '@/lib/sync/records';

const BERLIN = 'Europe/Berlin';
const YEAR = { fromDate: '2027-01-01', toDate: '2027-12-31' };

function listShownDates(event: CalendarEvent, timeZone: string = BERLIN): string[] {
  return [...getOccurrencesByDate(buildTables({ events: [event] }), YEAR, timeZone).keys()];
}

describe('dates', () => {
  test.each(['America/Los_Angeles', 'Europe/Sarajevo', 'Pacific/Auckland'])(
    'an all-day event stays on its date in %s',
    (timeZone) => {
      const event = buildEvent(buildDates('2027-05-14'));

      expect(listShownDates(event, timeZone)).toEqual(['2027-05-14']);
    },
  );

  test('a timed event moves to the viewer’s date', () => {
    expect(listShownDates(buildEvent(), 'Pacific/Auckland')).toEqual(['2027-03-04']);
  });

  test('an event that began before the range appears on its remaining dates', () => {
    const event = buildEvent(buildDates('2026-12-20', '2027-01-02'));

    expect(listShownDates(event)).toEqual(['2027-01-01', '2027-01-02']);
  });

  test('an event that ends at midnight stays off the next date', () => {
    expect(listShownDates(buildEvent({ end_at: '2027-03-03T23:00:00Z' }))).toEqual(['2027-03-03']);
  });

  test('a day lists all-day events first, and then the others by start', () => {
    const events = [
      buildEvent({ title: 'Late' }),
      buildEvent({ title: 'Early', ...buildTimes('2027-03-03', '00:00', '01:00') }),
      buildEvent({ title: 'Holiday', ...buildDates('2027-03-03') }),
    ];

    const occurrences = getDayOccurrences(buildTables({ events }), '2027-03-03', BERLIN);

    expect(occurrences.map(({ title }) => title)).toEqual(['Holiday', 'Early', 'Late']);
  });
});

test.each([
  ['child', ['Own', 'Whole family']],
  ['service_worker', ['Own']],
] as const)('the filter for a %s shows %j', (role, expectedTitles) => {
  const member = buildMember({ role });
  const events = [
    buildEvent({ title: 'Own', assignee_ids: [member.id] }),
    buildEvent({ title: 'Other', assignee_ids: ['other'] }),
    buildEvent({ title: 'Whole family' }),
  ];

  const byDate = getOccurrencesByDate(buildTables({ events }), YEAR, BERLIN, member);

  expect(byDate.get('2027-03-03')?.map(({ title }) => title)).toEqual(expectedTitles);
});

test('a health appointment appears at the viewer’s time, and opens its health record', () => {
  const item = { id: 'item', type: 'appointment', date: '2027-03-03', time: '08:00:00' };
  const tables = buildTables({
    families: [buildFamily()],
    'health-items': [item as RecordOf<'health-items'>],
  });

  const [occurrence] = getDayOccurrences(tables, '2027-03-02', 'America/Los_Angeles');

  expect(occurrence?.startTime).toBe('23:00');
  expect(getOccurrenceDestination(occurrence!)).toEqual({
    name: 'HealthItem',
    params: { itemId: 'item' },
  });
});

describe('periods', () => {
  test.each([
    ['Sunday', 0, 1],
    ['Monday', 1, 7],
  ])('with weeks from %s, 1 August 2027 is in its column', (_, weekStart, expectedColumn) => {
    const [firstWeek] = splitIntoWeeks(getMonthRange('2027-08-15', weekStart));

    expect(firstWeek!.indexOf('2027-08-01') + 1).toBe(expectedColumn);
  });

  test.each([
    ['month', '2027-01-31', 1, '2027-02-01'],
    ['month', '2027-02-01', -1, '2027-01-12'],
    ['month', '2027-01-12', -1, '2026-12-01'],
    ['week', '2027-01-31', 1, '2027-02-07'],
    ['agenda', '2027-01-12', -1, '2027-01-01'],
  ] as const)('the %s view moves from %s by %i to %s', (view, date, direction, expectedDate) => {
    expect(getAdjacentDate(view, date, direction, '2027-01-12')).toBe(expectedDate);
  });
});

describe('busy members', () => {
  const draft = buildEvent({ assignee_ids: ['lena'] });

  test.each<[string, Partial<CalendarEvent>, boolean]>([
    ['overlaps', buildTimes('2027-03-03', '16:30', '18:00'), true],
    ['only touches', buildTimes('2027-03-03', '17:00', '18:00'), false],
    ['is a trip', buildDates('2027-03-01', '2027-03-05'), true],
    ['is a birthday', { ...buildDates('2020-03-03'), recurrence: 'yearly' }, false],
    ['repeats', { ...buildTimes('2027-02-03', '16:00', '17:00'), recurrence: 'weekly' }, true],
    ['is another member’s', { assignee_ids: ['jonas'] }, false],
    ['is the edited event', { id: draft.id }, false],
  ])('an event that %s', (_, fields, isBusy) => {
    const tables = buildTables({ events: [buildEvent({ assignee_ids: ['lena'], ...fields })] });

    expect(findConflicts(tables, draft, BERLIN)).toHaveLength(isBusy ? 1 : 0);
  });

  test('a series is checked on its later dates too', () => {
    const other = { assignee_ids: ['lena'], ...buildTimes('2027-03-24', '16:00', '16:30') };
    const tables = buildTables({ events: [buildEvent(other)] });

    const [conflict] = findConflicts(tables, { ...draft, recurrence: 'weekly' }, BERLIN);

    expect(conflict?.occurrence.startDate).toBe('2027-03-24');
  });
});
