import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ensureNotificationPermission, usePushPermission } from './permission';

import { Notice } from '@/components';

/** Renders while permission is denied, and with offersPrompt also before it has been asked for. */
export function NotificationPermissionNotice({ offersPrompt }: { offersPrompt?: boolean }) {
  const { t } = useTranslation();
  const permission = usePushPermission((state) => state.permission);
  if (permission === 'denied') {
    return (
      <Notice
        icon="notifications-off-outline"
        color="rewards"
        message={t('notifications.permission.denied')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (permission !== 'undetermined' || !offersPrompt) return null;
  return (
    <Notice
      icon="notifications-outline"
      color="primary"
      message={t('notifications.permission.undetermined')}
      action={{
        label: t('notifications.permission.turnOn'),
        onPress: ensureNotificationPermission,
      }}
    />
  );
}
