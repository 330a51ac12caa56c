import * as Notifications from 'expo-notifications';

import type { LocalReminder } from '../interfaces/push';

import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mocked = jest.mocked(Notifications);

const REMINDER: LocalReminder = {
  id: 'family/dose',
  familyId: 'family',
  key: 'dose',
  category: 'health',
  title: 'Lena',
  body: 'Dose at 08:00',
  trigger: { type: 'daily', hour: 8, minute: 0 },
  destination: { name: 'Tabs', params: { screen: 'Home' } },
};

/** Schedules reminder, and returns the request that the phone then holds. */
async function scheduleRequest(reminder: LocalReminder) {
  await createPush().schedule(reminder);
  return mocked.scheduleNotificationAsync.mock.lastCall![0] as Notifications.NotificationRequest;
}

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])('ISO weekday %i is scheduled as weekday %i', async (weekday, expectedWeekday) => {
  const trigger = { type: 'weekly', weekday, hour: 8, minute: 0 } as const;

  const request = await scheduleRequest({ ...REMINDER, trigger });

  expect(request.trigger).toMatchObject({ weekday: expectedWeekday, channelId: 'health' });
});

test('a scheduled reminder is read back unchanged', async () => {
  mocked.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleRequest(REMINDER)]);

  expect(await createPush().getScheduled()).toEqual([REMINDER]);
});

test('the tap that launched the app is reported, and cleared', async () => {
  const notification = { date: 0, request: await scheduleRequest(REMINDER) };
  mocked.getLastNotificationResponse.mockReturnValue({
    notification,
    actionIdentifier: 'markTaken',
  });
  const callback = jest.fn();

  createPush().onOpen(callback);

  const expectedMessage = { origin: 'local', familyId: 'family', reminder: REMINDER };
  expect(callback.mock.calls).toEqual([[expectedMessage, 'markTaken']]);
  expect(mocked.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (status, expected) => {
  mocked.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await createPush().getPermission()).toBe(expected);
});

test('the monitoring notice reaches the tray without a banner', async () => {
  createPush().onReceive(jest.fn());
  const handler = mocked.setNotificationHandler.mock.lastCall![0]!;
  const notice = { request: { content: { data: {} } } } as Notifications.Notification;

  const behavior = await handler.handleNotification(notice);

  expect(behavior).toMatchObject({ shouldShowList: true, shouldShowBanner: false });
});
