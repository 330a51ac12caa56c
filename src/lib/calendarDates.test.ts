import { getInstant, getWallClock } from './calendarDates';

test.each([
  ['an ordinary time', '2027-01-12', '08:00', 'Europe/Berlin', '2027-01-12T07:00:00.000Z'],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00.000Z'],
  ['a time after the change', '2027-10-31', '08:00', 'Europe/Berlin', '2027-10-31T07:00:00.000Z'],
  ['a half-hour zone', '2027-01-12', '08:00', 'Asia/Kolkata', '2027-01-12T02:30:00.000Z'],
])('getInstant resolves %s', (_name, date, time, timeZone, expected) => {
  expect(getInstant(date, time, timeZone).toISOString()).toBe(expected);
});

test('getWallClock gives the date in the zone, not in UTC', () => {
  const wallClock = getWallClock(new Date('2027-01-12T23:30:00Z'), 'Pacific/Auckland');

  expect(wallClock).toEqual({ date: '2027-01-13', time: '12:30' });
});

test.each([
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
])('getWallClock reads %s, on the day of a transition, as %s', (instant, expectedTime) => {
  expect(getWallClock(new Date(instant), 'Europe/Berlin').time).toBe(expectedTime);
});
