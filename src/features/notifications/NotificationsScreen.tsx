import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { NotificationRow } from './NotificationRow';
import { useUnreadCount } from './hooks';
import { markAllRead } from './mutations';
import { sortNewestFirst } from './selectors';

import {
  EmptyState,
  getRecordId,
  GroupedList,
  HistoryFooter,
  IconButton,
  Screen,
} from '@/components';
import { useNow } from '@/lib/useNow';
import { useHistory } from '@/store/history';
import { useCurrentMember, useRecords } from '@/store/records';

/** The phone holds this many days of notifications, and pages in older ones. */
const WORKING_SET_DAYS = 30;

export function useNotificationsSummary(): string {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return count > 0 ? t('notifications.unreadCount', { count }) : t('notifications.allRead');
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const notifications = useRecords('notifications');
  const [historyEnd] = useState(() => subDays(now, WORKING_SET_DAYS));
  const pager = useHistory('notifications', { created_before: historyEnd.toISOString() });
  const hasHistory = new Date(useCurrentMember().created_at) < historyEnd;
  const sections = useMemo(() => {
    const sorted = sortNewestFirst(notifications);
    const action = { label: t('notifications.markAllRead'), onPress: () => markAllRead(sorted) };
    return [
      {
        key: 'unread',
        header: { title: t('notifications.sections.unread'), action },
        items: sorted.filter(({ read_at }) => !read_at),
      },
      {
        key: 'read',
        header: { title: t('notifications.sections.read') },
        items: sorted.filter(({ read_at }) => read_at),
      },
    ];
  }, [notifications, t]);
  const openSettings = () => navigation.navigate('NotificationSettings');

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      header={<NotificationPermissionNotice offersPrompt />}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settingsTitle')}
          onPress={openSettings}
        />
      }
    >
      <GroupedList
        sections={sections}
        getKey={getRecordId}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        footer={hasHistory ? <HistoryFooter pager={pager} /> : undefined}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('notifications.emptyAction'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
