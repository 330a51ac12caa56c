import { buildDoseLog, buildHealthItem, getBerlinInstant } from '@dev/testing/healthRecords';
import { buildTables } from '@dev/testing/records';

import { getAppointments } from './appointments';
import { getDoseHistory } from './doseHistory';
import { getDosesOn, getNextDose, resolveDose } from './doses';
import type { Dose, DoseLog, HealthItem } from './types';

const ZONE = 'Europe/Berlin';
const threeTimes = buildHealthItem({ schedule_times: ['08:00:00', '14:00:00', '20:00:00'] });

function buildHealthTables(items: HealthItem[], logs: DoseLog[] = []) {
  return buildTables({ 'health-items': items, 'dose-logs': logs });
}

function formatDose(dose: Dose | null | undefined): string | null {
  return dose ? `${dose.date} ${dose.time}` : null;
}

/** Time -> number of marks. */
function countMarks(item: HealthItem, logs: DoseLog[]) {
  const doses = getDosesOn(buildHealthTables([item], logs), item, '2027-01-12');
  return Object.fromEntries(doses.map((dose) => [dose.time, dose.logs.length]));
}

describe('getDosesOn', () => {
  test.each([
    ['before the first day', { date: '2027-01-13' }, {}],
    ['on the first day', { date: '2027-01-12' }, { '08:00': 0 }],
    ['on the last day', { end_date: '2027-01-12' }, { '08:00': 0 }],
    ['after the last day', { end_date: '2027-01-11' }, {}],
    ['on another weekday', { weekdays: [1, 3] }, {}],
  ])('%s', (_name, fields, expected) => {
    expect(countMarks(buildHealthItem(fields), [])).toEqual(expected);
  });

  test('keeps both reports of a dose that was marked twice', () => {
    const item = buildHealthItem();
    const logs = ['amina', 'jonas'].map((marked_by_id) =>
      buildDoseLog(item, '2027-01-12 08:00', { marked_by_id }),
    );

    expect(countMarks(item, logs)).toEqual({ '08:00': 2 });
  });

  test('a dose that was given and then moved is not due again', () => {
    const item = buildHealthItem({ schedule_times: ['09:15:00'] });

    expect(countMarks(item, [buildDoseLog(item, '2027-01-12 08:00')])).toEqual({ '09:15': 1 });
  });

  test('a mark at a dropped time does not count for a distant dose', () => {
    const item = buildHealthItem({ schedule_times: ['20:00:00'] });

    expect(countMarks(item, [buildDoseLog(item, '2027-01-12 08:00')])).toEqual({
      '08:00': 1,
      '20:00': 0,
    });
  });

  test.each(['2027-03-28', '2027-10-31'])('a 02:30 dose happens once on %s', (date) => {
    const item = buildHealthItem({ schedule_times: ['02:30:00'] });

    expect(getDosesOn(buildHealthTables([item]), item, date).map(formatDose)).toEqual([
      `${date} 02:30`,
    ]);
  });
});

describe('getNextDose', () => {
  test.each([
    ['2027-01-12 06:00', '2027-01-12 08:00'],
    ['2027-01-12 12:00', '2027-01-12 08:00'],
    ['2027-01-12 13:10', '2027-01-12 14:00'],
    ['2027-01-12 20:20', '2027-01-12 20:00'],
  ])('with nothing recorded, at %s it is %s', (now, expected) => {
    const tables = buildHealthTables([threeTimes]);

    expect(formatDose(getNextDose(tables, ZONE, getBerlinInstant(now)))).toBe(expected);
  });

  test('skips a recorded dose', () => {
    const tables = buildHealthTables([threeTimes], [buildDoseLog(threeTimes, '2027-01-12 08:00')]);

    const dose = getNextDose(tables, ZONE, getBerlinInstant('2027-01-12 08:05'));

    expect(formatDose(dose)).toBe('2027-01-12 14:00');
  });

  test('does not go back to an unrecorded morning dose after the last dose', () => {
    const tables = buildHealthTables([threeTimes], [buildDoseLog(threeTimes, '2027-01-12 20:00')]);

    expect(getNextDose(tables, ZONE, getBerlinInstant('2027-01-12 20:05'))).toBeNull();
  });

  test('keeps a late dose due past midnight', () => {
    const tables = buildHealthTables([buildHealthItem({ schedule_times: ['23:30:00'] })]);

    const dose = getNextDose(tables, ZONE, getBerlinInstant('2027-01-13 00:20'));

    expect(formatDose(dose)).toBe('2027-01-12 23:30');
  });

  test('prefers the dose that is due now to one that is long overdue', () => {
    const evening = buildHealthItem({ schedule_times: ['18:00:00'] });
    const tables = buildHealthTables([buildHealthItem(), evening]);

    expect(getNextDose(tables, ZONE, getBerlinInstant('2027-01-12 18:00'))?.item).toBe(evening);
  });
});

describe('resolveDose', () => {
  test.each([
    ['2027-01-12 20:00', '2027-01-12 20:00'],
    ['2027-01-12 19:30', '2027-01-12 20:00'],
    ['2027-01-13 09:00', '2027-01-12 20:00'],
  ])('a repeating 20:00 reminder opened at %s means %s', (openedAt, expected) => {
    const reference = { itemId: threeTimes.id, time: '20:00' };
    const tables = buildHealthTables([threeTimes]);

    const dose = resolveDose(tables, reference, ZONE, getBerlinInstant(openedAt));

    expect(formatDose(dose)).toBe(expected);
  });

  test('a reminder after the end of the course has no dose', () => {
    const item = buildHealthItem({ end_date: '2027-01-11' });
    const reference = { itemId: item.id, time: '08:00' };
    const openedAt = getBerlinInstant('2027-01-12 08:00');

    expect(resolveDose(buildHealthTables([item]), reference, ZONE, openedAt)).toBeUndefined();
  });
});

describe('getDoseHistory', () => {
  const options = { today: '2027-01-12', timeZone: ZONE };

  test('lists each day since the first, newest first', () => {
    const item = buildHealthItem({ date: '2027-01-10' });

    const days = getDoseHistory(buildHealthTables([item]), item, options);

    expect(days.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-11', '2027-01-10']);
  });

  test('lists only recorded doses before the cached days', () => {
    const item = { ...threeTimes, date: '2026-01-01' };
    const tables = buildHealthTables([item], [buildDoseLog(item, '2026-06-01 14:00')]);

    const olderDays = getDoseHistory(tables, item, options).slice(30);

    expect(olderDays.flatMap(({ doses }) => doses).map(formatDose)).toEqual(['2026-06-01 14:00']);
  });
});

test('getAppointments returns only appointments', () => {
  const dentist = buildHealthItem({
    type: 'appointment',
    name: 'Dentist',
    date: '2027-01-21',
    time: '15:30:00',
  });
  const tables = buildHealthTables([dentist, buildHealthItem({ date: '2027-01-21' })]);

  expect(getAppointments(tables)).toEqual([
    { id: dentist.id, title: 'Dentist', memberId: 'mateo', date: '2027-01-21', time: '15:30' },
  ]);
});
