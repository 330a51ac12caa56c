import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  DeviceToken,
  LocalReminder,
  Push,
  PushLabels,
  PushMessage,
  RemotePush,
} from '../interfaces/push';

const DOSE_CATEGORY_ID = 'dose';
const MARK_TAKEN_ACTION_ID = 'markTaken';
const ANDROID_12_API_LEVEL = 31;

function convertToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
}

function convertTrigger({
  trigger,
  category: channelId,
}: LocalReminder): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, channelId, date: trigger.timestamp };
    case 'daily':
      return { ...trigger, type: DAILY, channelId };
    case 'weekly':
      // expo-notifications counts from Sunday as 1.
      return { ...trigger, type: WEEKLY, channelId, weekday: (trigger.weekday % 7) + 1 };
  }
}

function parseMessage({ content }: Notifications.NotificationRequest): PushMessage | null {
  const data = content.data ?? {};
  if (typeof data.reminder === 'string') {
    const reminder: LocalReminder = JSON.parse(data.reminder);
    return { origin: 'local', familyId: reminder.familyId, reminder };
  }
  if (typeof data.family_id !== 'string') return null;
  return { origin: 'remote', familyId: data.family_id, push: data as unknown as RemotePush };
}

async function setLabels({ categories, markTaken }: PushLabels): Promise<void> {
  if (Platform.OS === 'android') {
    // The server addresses a push to the channel whose id is its category.
    for (const [channelId, name] of Object.entries(categories)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    // A button that does not open the app reaches no listener once the app has been killed.
    {
      identifier: MARK_TAKEN_ACTION_ID,
      buttonTitle: markTaken,
      options: { opensAppToForeground: true },
    },
  ]);
}

export function createPush(): Push {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    setLabels,

    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,

    register: async () => convertToken(await Notifications.getDevicePushTokenAsync()),

    onTokenChange(callback) {
      const subscription = Notifications.addPushTokenListener((token) =>
        callback(convertToken(token)),
      );
      return () => subscription.remove();
    },

    onReceive(callback) {
      Notifications.setNotificationHandler({
        async handleNotification({ request }) {
          const message = parseMessage(request);
          const showsBanner = message !== null && callback(message).showsBanner;
          return {
            shouldShowBanner: showsBanner,
            // The location adapter's monitoring notice has no message, and must reach the tray.
            shouldShowList: message === null || showsBanner,
            shouldPlaySound: showsBanner,
            shouldSetBadge: false,
          };
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },

    onOpen(callback) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        const { request } = response.notification;
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after one of its buttons is tapped.
        void Notifications.dismissNotificationAsync(request.identifier);
        const message = parseMessage(request);
        const isMarkTaken = response.actionIdentifier === MARK_TAKEN_ACTION_ID;
        if (message) callback(message, isMarkTaken ? 'markTaken' : 'open');
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async schedule(reminder) {
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: {
          title: reminder.title,
          body: reminder.body,
          sound: true,
          // One string survives both systems' storage unchanged, which reconciliation relies on.
          data: { reminder: JSON.stringify(reminder) },
          ...(reminder.markTakenDestination && { categoryIdentifier: DOSE_CATEGORY_ID }),
        },
        trigger: convertTrigger(reminder),
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async getScheduled() {
      const messages = (await Notifications.getAllScheduledNotificationsAsync()).map(parseMessage);
      return messages.flatMap((message) => (message?.origin === 'local' ? message.reminder : []));
    },

    async setBadgeCount(count) {
      // Android badges follow the tray, and a count of zero would empty the tray.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },

    async dismissFamily(familyId) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (parseMessage(request)?.familyId !== familyId) continue;
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    },

    async reset() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
