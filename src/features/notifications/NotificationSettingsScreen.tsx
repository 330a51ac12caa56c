import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { CATEGORIES, CATEGORY_NAMES } from './categories';
import { setCategoryEnabled } from './mutations';
import { ensureNotificationPermission, openExactAlarmSettings } from './permission';
import type { Category } from './types';

import { Card, Icon, Notice, Row, Screen, SectionTitle, SwitchRow } from '@/components';
import { getServices } from '@/platform/services';
import { useCurrentMember, useFamily, useRecords } from '@/store/records';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const family = useFamily();
  const member = useCurrentMember();
  const settings = useRecords('notification-settings').at(0);
  const categories = CATEGORY_NAMES.filter((name) => CATEGORIES[name].appliesTo(member));

  function toggleCategory(category: Category, isEnabled: boolean): void {
    if (settings) setCategoryEnabled(settings, category, isEnabled);
    if (isEnabled) void ensureNotificationPermission();
  }

  return (
    <Screen title={t('notifications.settingsTitle')}>
      <NotificationPermissionNotice offersPrompt />
      <SectionTitle isQuiet title={t('notifications.settingsScope', { family: family.name })} />
      <Card>
        {categories.map((name) => (
          <SwitchRow
            key={name}
            icon={CATEGORIES[name].icon}
            label={t(`notifications.categories.${name}`)}
            detail={t(`notifications.categoryDetails.${name}`)}
            value={settings?.[`${name}_enabled`] ?? true}
            onChange={(isEnabled) => toggleCategory(name, isEnabled)}
          />
        ))}
      </Card>
      {getServices().push.openExactAlarmSettings && (
        <Card>
          <Row
            title={t('notifications.exactAlarms.title')}
            detail={t('notifications.exactAlarms.detail')}
            leading={<Icon name="alarm-outline" />}
            hasChevron
            onPress={openExactAlarmSettings}
          />
        </Card>
      )}
      {categories.includes('safety') && <Notice message={t('notifications.alwaysRecorded')} />}
    </Screen>
  );
}
