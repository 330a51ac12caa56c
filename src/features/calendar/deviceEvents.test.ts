import { buildDates, buildEvent } from '@dev/testing/events';

import { buildDeviceEvents } from './deviceEvents';
import type { CalendarEvent } from './types';

function getCopies(fields: Partial<CalendarEvent>, date: string) {
  const { events, isLimited } = buildDeviceEvents(buildEvent(fields), date);
  const starts = events.map(({ span }) =>
    span.isAllDay ? span.startDate : span.start.toISOString().slice(0, 16),
  );
  return { starts, frequency: events[0]?.recurrence?.frequency, isLimited };
}

test('a plain series becomes one device series, from the chosen occurrence', () => {
  expect(getCopies({ recurrence: 'weekly' }, '2027-03-31')).toEqual({
    starts: ['2027-03-31T14:00'],
    frequency: 'weekly',
    isLimited: false,
  });
});

test('several weekdays become one device series each', () => {
  const { starts } = getCopies({ recurrence: 'weekly', recurrence_weekdays: [1, 3] }, '2027-03-03');

  expect(starts).toEqual(['2027-03-08T15:00', '2027-03-03T15:00']);
});

test('a series with a skipped date becomes single copies', () => {
  const copies = getCopies(
    { recurrence: 'weekly', recurrence_end_date: '2027-03-17', excluded_dates: ['2027-03-10'] },
    '2027-03-03',
  );

  expect(copies).toEqual({ starts: ['2027-03-03T15:00', '2027-03-17T15:00'], isLimited: false });
});

test('an endless series on the 31st becomes single copies for a year', () => {
  const fields = { ...buildDates('2027-03-31'), recurrence: 'monthly' } as const;

  const { starts, isLimited } = getCopies(fields, '2027-03-31');

  expect([starts.length, starts[1], isLimited]).toEqual([12, '2027-04-30', true]);
});
