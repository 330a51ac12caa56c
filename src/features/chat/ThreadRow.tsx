import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from './mutations';
import {
  findPartner,
  getThreadTitle,
  selectThreadMessages,
  selectUnreadMessages,
} from './selectors';
import type { Message, Thread } from './types';

import { Avatar, CountBadge, Icon, PendingBadge, Row, Text, Touchable } from '@/components';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { useReplica, useReplicaState, useTable } from '@/store/records';
import { createStyles, radius, spacing } from '@/theme';

const AVATAR_SIZE = 48;

export function ThreadRow({ thread, now }: { thread: Thread; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { memberId } = useReplica();
  const members = useTable('members');
  const lastMessage = useReplicaState(({ tables }) =>
    selectThreadMessages(tables, thread.id).at(-1),
  );
  const unreadCount = useReplicaState(
    ({ tables }) => selectUnreadMessages(tables, thread.id, memberId).length,
  );
  const partner = findPartner(thread, members, memberId);
  const title = getThreadTitle(thread, members, memberId, t);
  const openThread = () => navigation.navigate('Thread', { threadId: thread.id });

  if (partner && !lastMessage) {
    const avatar = (
      <View aria-hidden>
        <Avatar member={partner} size={36} />
      </View>
    );
    return <Row title={title} leading={avatar} hasChevron onPress={openThread} />;
  }

  function getPreview(message: Message): string {
    const text = describeMessage(message);
    if (message.sender_id === memberId) return `${t('chat.you')}: ${text}`;
    return thread.is_family ? `${members.get(message.sender_id)?.display_name}: ${text}` : text;
  }

  const preview = lastMessage ? getPreview(lastMessage) : t('chat.noMessages');
  const sentAt = lastMessage && new Date(lastMessage.sent_at);
  const time =
    sentAt && (isSameDay(sentAt, now) ? formatTime(sentAt) : formatRelativeDay(sentAt, now));
  const hasUnread = unreadCount > 0;
  const unreadLabel =
    unreadCount > 99 ? t('chat.manyUnread') : t('chat.unreadCount', { count: unreadCount });
  return (
    <Touchable
      aria-label={[title, hasUnread && unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={openThread}
      style={styles.row}
    >
      {partner ? (
        <Avatar member={partner} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.familyAvatar}>
          <Icon name="home" color="onPrimary" />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
          <Text variant="badge" color={hasUnread ? 'primary' : 'secondaryText'}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant={hasUnread ? 'label' : 'detail'}
            color={hasUnread ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={styles.flexible}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} color="primary" />
        </View>
        <View style={styles.line}>{lastMessage && <PendingBadge recordId={lastMessage.id} />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  familyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
}));
