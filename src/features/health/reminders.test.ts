import { buildDoseLog, buildHealthItem, getBerlinInstant } from '@dev/testing/healthRecords';
import { buildFamily, buildMember, buildTables } from '@dev/testing/records';

import { appointmentReminderSource, doseReminderSource } from './reminders';
import type { DoseLog, HealthItem } from './types';

import { i18n } from '@/i18n';
import { addCalendarDays, getIsoWeekday, getWallClock } from '@/lib/calendarDates';
import * as dates from '@/lib/dates';
import { MAX_PENDING_COUNT } from '@/lib/reminders/selection';
import type { Reminder } from '@/lib/reminders/types';

const FAMILY_ZONE = 'Europe/Berlin';
const STEP_MS = 15 * 60_000;
const THREE_TIMES = ['08:00:00', '14:00:00', '20:00:00'];

interface Scenario {
  items: HealthItem[];
  logs?: DoseLog[];
  /** When the app was last open, as a wall clock in Berlin. */
  now: string;
  phoneZone?: string;
}

afterEach(() => jest.restoreAllMocks());

function getReminders({ items, logs = [], now, phoneZone = FAMILY_ZONE }: Scenario): Reminder[] {
  jest.spyOn(dates, 'getPhoneTimeZone').mockReturnValue(phoneZone);
  const members = [buildMember({ id: 'mateo', display_name: 'Mateo' })];
  const context = {
    tables: buildTables({ members, 'health-items': items, 'dose-logs': logs }),
    family: buildFamily(),
    member: buildMember(),
    now: getBerlinInstant(now),
    t: i18n.t,
  };
  return [doseReminderSource, appointmentReminderSource].flatMap((source) =>
    source.getReminders(context),
  );
}

/**
 * Each firing while the app stays closed for dayCount days, as a wall clock in Berlin. A repeating
 * trigger fires whenever the phone's clock shows its time: twice in a repeated hour, never in a
 * skipped one.
 */
function simulateFirings(scenario: Scenario, dayCount: number): string[] {
  const reminders = getReminders(scenario);
  const start = getBerlinInstant(scenario.now).getTime();
  return Array.from({ length: dayCount * 96 }, (_, index) => start + (index + 1) * STEP_MS).flatMap(
    (timestamp) => {
      const phone = getWallClock(new Date(timestamp), scenario.phoneZone ?? FAMILY_ZONE);
      const [hour, minute] = phone.time.split(':').map(Number);
      const firing = reminders.filter(({ trigger }) => {
        if (trigger.type === 'date') return trigger.timestamp === timestamp;
        const isOnWeekday =
          trigger.type === 'daily' || trigger.weekday === getIsoWeekday(phone.date);
        return isOnWeekday && trigger.hour === hour && trigger.minute === minute;
      });
      return firing.map(() =>
        Object.values(getWallClock(new Date(timestamp), FAMILY_ZONE)).join(' '),
      );
    },
  );
}

function listDays(firstDate: string, dayCount: number, time: string): string[] {
  return Array.from(
    { length: dayCount },
    (_, index) => `${addCalendarDays(firstDate, index)} ${time}`,
  );
}

function buildThreeMedications(fields: Partial<HealthItem> = {}): HealthItem[] {
  return [1, 2, 3].map(() => buildHealthItem({ schedule_times: THREE_TIMES, ...fields }));
}

test('a dose moved to 09:15 before it is due has one reminder, at 09:15', () => {
  const items = [buildHealthItem({ schedule_times: ['09:15:00'] })];

  const triggers = getReminders({ items, now: '2027-01-12 07:00' }).map(({ trigger }) => trigger);

  expect(triggers).toEqual([{ type: 'daily', hour: 9, minute: 15 }]);
});

test.each([
  ['open-ended', {}],
  ['ending on the tenth day', { end_date: '2027-01-21' }],
  ['ending in a month', { end_date: '2027-02-12' }],
])('three medications three times a day, %s, fire all 90 doses of ten days', (_name, fields) => {
  const scenario = { items: buildThreeMedications(fields), now: '2027-01-12 07:00' };

  expect(getReminders(scenario).length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
  expect(simulateFirings(scenario, 10)).toHaveLength(90);
});

test('a dose marked early loses its reminder, and the next four weeks keep theirs', () => {
  const item = buildHealthItem();
  const logs = [buildDoseLog(item, '2027-01-12 08:00')];

  const firings = simulateFirings({ items: [item], logs, now: '2027-01-12 07:45' }, 29);

  expect(firings).toEqual(listDays('2027-01-13', 28, '08:00'));
});

test('with every dose of a day marked early, no later dose loses its reminder', () => {
  const items = buildThreeMedications();
  const logs = items.flatMap((item) =>
    ['08:00', '14:00', '20:00'].map((time) => buildDoseLog(item, `2027-01-12 ${time}`)),
  );
  const scenario = { items, logs, now: '2027-01-12 07:00' };

  const laterFirings = simulateFirings(scenario, 11).filter((firing) => firing >= '2027-01-13');

  expect(getReminders(scenario).length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
  expect(laterFirings).toHaveLength(90);
});

test('reminders stop after the last day of a course', () => {
  const items = [buildHealthItem({ end_date: '2027-01-16' })];

  const firings = simulateFirings({ items, now: '2027-01-12 07:00' }, 14);

  expect(firings).toEqual(listDays('2027-01-12', 5, '08:00'));
});

test('reminders start on the first day of a course', () => {
  const items = [buildHealthItem({ date: '2027-01-15' })];

  const firings = simulateFirings({ items, now: '2027-01-12 07:00' }, 17);

  expect(firings).toEqual(listDays('2027-01-15', 14, '08:00'));
});

test('a weekly medication reminds on its weekday', () => {
  const items = [buildHealthItem({ weekdays: [5] })];

  const triggers = getReminders({ items, now: '2027-01-12 07:00' }).map(({ trigger }) => trigger);

  expect(triggers).toEqual([{ type: 'weekly', weekday: 5, hour: 8, minute: 0 }]);
});

test.each([
  ['an ended course', { end_date: '2027-01-11' }],
  ['a medication taken as needed', { schedule_times: [] }],
])('%s has no reminder', (_name, fields) => {
  expect(getReminders({ items: [buildHealthItem(fields)], now: '2027-01-12 07:00' })).toEqual([]);
});

describe('daylight saving', () => {
  const nightDose = buildHealthItem({ schedule_times: ['02:30:00'] });

  test.each(['2027-03-26', '2027-10-29'])('an 08:00 dose stays at 08:00 from %s', (date) => {
    const firings = simulateFirings({ items: [buildHealthItem()], now: `${date} 06:00` }, 5);

    expect(firings).toEqual(listDays(date, 5, '08:00'));
  });

  test('a 02:30 dose fires once, at 03:30, on the night that skips it', () => {
    expect(simulateFirings({ items: [nightDose], now: '2027-03-26 12:00' }, 3)).toEqual([
      '2027-03-27 02:30',
      '2027-03-28 03:30',
      '2027-03-29 02:30',
    ]);
  });

  test('a 02:30 dose fires once on the night that repeats it', () => {
    const firings = simulateFirings({ items: [nightDose], now: '2027-10-29 12:00' }, 3);

    expect(firings).toEqual(listDays('2027-10-30', 3, '02:30'));
  });
});

describe('a traveller', () => {
  test.each([
    ['America/New_York', '2027-01-12'],
    ['Asia/Kolkata', '2027-01-12'],
    ['Pacific/Auckland', '2027-01-12'],
    // New York changes its clocks on 14 March, and Berlin on 28 March.
    ['America/New_York', '2027-03-11'],
  ])('in %s from %s is reminded at the family’s 08:00', (phoneZone, date) => {
    const scenario = { items: [buildHealthItem()], now: `${date} 07:00`, phoneZone };

    expect(simulateFirings(scenario, 14)).toEqual(listDays(date, 14, '08:00'));
  });

  test('gets a weekly reminder on the phone’s weekday', () => {
    const items = [buildHealthItem({ weekdays: [1] })];

    const [reminder] = getReminders({
      items,
      now: '2027-01-12 07:00',
      phoneZone: 'America/Los_Angeles',
    });

    expect(reminder?.trigger).toEqual({ type: 'weekly', weekday: 7, hour: 23, minute: 0 });
  });

  test('reads both times', () => {
    const items = [buildHealthItem()];

    const [reminder] = getReminders({
      items,
      now: '2027-01-12 07:00',
      phoneZone: 'America/New_York',
    });

    expect(reminder?.body).toContain('08:00 (02:00 your time)');
  });
});

describe('an appointment', () => {
  const fields = { type: 'appointment' as const, schedule_times: [], date: '2027-01-21' };

  test.each([
    ['15:30:00', 60, ['2027-01-21 14:30']],
    [null, 24 * 60, ['2027-01-20 09:00']],
    ['15:30:00', null, []],
  ])('at %s with reminder_minutes %s fires at %j', (time, reminder_minutes, expected) => {
    const items = [buildHealthItem({ ...fields, time, reminder_minutes })];

    expect(simulateFirings({ items, now: '2027-01-19 07:00' }, 4)).toEqual(expected);
  });
});

test('no reminder holds a health item’s name or details', () => {
  const items = [
    buildHealthItem(),
    buildHealthItem({
      type: 'appointment',
      name: 'Dentist',
      date: '2027-01-21',
      reminder_minutes: 60,
    }),
  ];

  const reminders = getReminders({ items, now: '2027-01-12 07:00' });

  expect(reminders).toHaveLength(2);
  expect(JSON.stringify(reminders)).not.toMatch(/Amoxicillin|5 ml|Dentist/);
});
