import { selectReminders } from './selection';
import type { Reminder, ReminderTrigger } from './types';

const TUESDAY_NOON = new Date(2027, 0, 12, 12).getTime();

function buildReminder(key: string, trigger: ReminderTrigger): Reminder {
  const destination = { name: 'Tabs', params: undefined } as const;
  return { key, trigger, destination, category: 'tasks', title: key, body: '' };
}

test('a weekly reminder ranks among single ones by its next day', () => {
  const reminders = [
    buildReminder('next month', { type: 'date', timestamp: new Date(2027, 1, 12).getTime() }),
    buildReminder('Sundays', { type: 'weekly', weekday: 7, hour: 7, minute: 30 }),
    buildReminder('tomorrow', { type: 'date', timestamp: new Date(2027, 0, 13).getTime() }),
  ];

  const selection = selectReminders(reminders, TUESDAY_NOON);

  expect(selection.map(({ key }) => key)).toEqual(['tomorrow', 'Sundays', 'next month']);
});
