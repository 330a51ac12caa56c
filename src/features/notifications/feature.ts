import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen, useNotificationsSummary } from './NotificationsScreen';
import { PendingTapNavigator } from './opening';
import { clearFamilyNotifications, startNotifications } from './start';

import type { Feature } from '@/lib/feature';
import { getServices } from '@/platform/services';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: Feature = {
  screens: { Notifications: NotificationsScreen, NotificationSettings: NotificationSettingsScreen },
  tile: {
    labelKey: 'notifications.title',
    icon: 'notifications-outline',
    accent: 'calendar',
    destination: { name: 'Notifications', params: undefined },
    useSummary: useNotificationsSummary,
  },
  Overlay: PendingTapNavigator,
  start: startNotifications,
  onMembershipEnded: clearFamilyNotifications,
  onSignedOut: () => getServices().push.reset(),
};
