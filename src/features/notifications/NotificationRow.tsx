import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { markRead } from './mutations';
import { presentNotification, usePresenters } from './presentation';
import type { Notification } from './types';

import { IconTile, Row, Text } from '@/components';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { openDestination } from '@/lib/navigation';
import { useReplicaState } from '@/store/records';
import { createStyles, radius } from '@/theme';

export const NotificationRow = memo(function NotificationRow({
  notification,
  now,
}: {
  notification: Notification;
  now: Date;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tables = useReplicaState((state) => state.tables);
  const presenters = usePresenters((state) => state.presenters);
  const { icon, accent, title, detail, destination } = presentNotification(notification, {
    presenters,
    tables,
    t,
  });
  const createdAt = new Date(notification.created_at);
  const isUnread = notification.read_at === null;

  return (
    <Row
      title={title}
      titleColor={isUnread ? 'text' : 'secondaryText'}
      detail={detail}
      leading={<IconTile name={icon} color={accent} />}
      trailing={
        isUnread && (
          <View accessible role="img" aria-label={t('notifications.unread')} style={styles.dot} />
        )
      }
      onPress={() => {
        markRead(notification);
        openDestination(destination);
      }}
    >
      <Text variant="badge" color="secondaryText" style={styles.time}>
        {formatRelativeDay(createdAt, now)} · {formatTime(createdAt)}
      </Text>
    </Row>
  );
});

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.primary },
  time: { marginTop: 2 },
}));
