import { buildDates, buildEvent, buildTimes } from '@dev/testing/events';
import { buildFamily, buildMember, buildTables } from '@dev/testing/records';

import { eventReminderSource } from './reminders';
import type { CalendarEvent } from './types';

import { i18n } from '@/i18n';

const parent = buildMember();
const child = buildMember({ role: 'child' });
const pet = buildMember({ role: 'pet', user_id: null });
const observer = buildMember({ role: 'observer' });

function getReminders(fields: Partial<CalendarEvent>, member = parent) {
  const events = [buildEvent({ reminder_minutes: 30, ...fields })];
  return eventReminderSource.getReminders({
    tables: buildTables({ events, members: [parent, child, pet, observer] }),
    family: buildFamily(),
    member,
    now: new Date('2027-03-01T12:00:00Z'),
    t: i18n.t,
  });
}

function getTimes(fields: Partial<CalendarEvent>): string[] {
  return getReminders(fields).map(({ trigger }) =>
    trigger.type === 'date' ? new Date(trigger.timestamp).toISOString().slice(0, 16) : trigger.type,
  );
}

test('a series reminds before each remaining occurrence, across daylight saving', () => {
  const times = getTimes({
    recurrence: 'weekly',
    recurrence_end_date: '2027-03-31',
    excluded_dates: ['2027-03-10', '2027-03-17'],
  });

  expect(times).toEqual(['2027-03-03T14:30', '2027-03-24T14:30', '2027-03-31T13:30']);
});

test('an all-day event counts back from 09:00 on the phone', () => {
  const times = getTimes({ ...buildDates('2027-03-05'), reminder_minutes: 1440 });

  expect(times).toEqual(['2027-03-04T08:00']);
});

test('a reminder whose time has passed is left out', () => {
  expect(getTimes(buildTimes('2027-03-01', '13:15', '14:00'))).toEqual([]);
});

test('an endless series yields the next 64 reminders', () => {
  const times = getTimes({ recurrence: 'daily' });

  expect([times.length, times[0]]).toEqual([64, '2027-03-03T14:30']);
});

test('the text says when and where, as seen at the time of the reminder', () => {
  const [reminder] = getReminders({ location: 'City pool', reminder_minutes: 1440 });

  expect(reminder).toMatchObject({
    title: 'Swimming',
    body: 'Tomorrow · 16:00 – 17:00 · City pool',
  });
});

test('a health event keeps its title and location off the lock screen', () => {
  const [reminder] = getReminders({ category: 'health', title: 'Insulin', location: 'Clinic' });

  expect(reminder).toMatchObject({ title: 'Health appointment', body: 'Today · 16:00 – 17:00' });
});

test.each([
  ['an assignee', { assignee_ids: [child.id] }, child, 1],
  ['a parent who does not go', { assignee_ids: [child.id] }, parent, 0],
  ['the author', { assignee_ids: [child.id], created_by_id: parent.id }, parent, 1],
  ['a parent, for a member without a login', { assignee_ids: [pet.id] }, parent, 1],
  ['a child, for a whole-family event', {}, child, 1],
  ['an observer, for a whole-family event', {}, observer, 0],
])('the reminder count of %s', (_, fields, member, expectedCount) => {
  expect(getReminders(fields, member)).toHaveLength(expectedCount);
});
