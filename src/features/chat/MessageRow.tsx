import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { useReceipt } from './hooks';
import { isSent } from './selectors';
import type { TimelineEntry } from './timeline';
import type { Message } from './types';

import { Avatar, Icon, PendingBadge, Text } from '@/components';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { useIsOffline } from '@/store/connection';
import { useRecord, useReplica } from '@/store/records';
import { createStyles, spacing } from '@/theme';

const AVATAR_SIZE = 32;

interface MessageRowProps extends TimelineEntry {
  isFamilyThread: boolean;
  hasReceipt: boolean;
  now: Date;
  onSelect(messageId: string): void;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, separator, isFamilyThread, isFirstInGroup, isLastInGroup } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = message.sender_id === useReplica().memberId;
  const sender = useRecord('members', message.sender_id);
  const showsSender = isFamilyThread && !isOwn;
  const sentAt = new Date(message.sent_at);
  if (!sender) return null;

  return (
    <View style={isFirstInGroup ? styles.firstInGroup : styles.laterInGroup}>
      {separator && (
        <Text variant="badge" color="secondaryText" isCentered style={styles.separator}>
          {separator === 'day' && `${formatRelativeDay(sentAt, props.now)} · `}
          {formatTime(sentAt)}
        </Text>
      )}
      {props.isFirstUnread && (
        <View style={styles.unreadMarker}>
          <View style={styles.unreadLine} />
          <Text variant="badge" color="primary">
            {t('chat.newMessages')}
          </Text>
          <View style={styles.unreadLine} />
        </View>
      )}
      <View style={[styles.line, isOwn ? styles.ownLine : styles.incomingLine]}>
        {showsSender && (
          <View aria-hidden style={styles.avatar}>
            {isLastInGroup && <Avatar member={sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble
          message={message}
          sender={sender}
          isOwn={isOwn}
          showsName={showsSender && isFirstInGroup}
          hasTail={isLastInGroup}
          onSelect={() => props.onSelect(message.id)}
        />
      </View>
      {!isSent(message) && <UnsentStatus message={message} isLast={props.hasReceipt} />}
      {isSent(message) && props.hasReceipt && <Receipt message={message} />}
    </View>
  );
});

/** "Sending…" holds the receipt's line, so the list does not move when the receipt arrives. */
function UnsentStatus({ message, isLast }: { message: Message; isLast: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <View style={styles.status}>
      {isLast && !isOffline && (
        <Text variant="badge" color="secondaryText">
          {t('chat.sending')}
        </Text>
      )}
      <PendingBadge recordId={message.id} />
    </View>
  );
}

function Receipt({ message }: { message: Message }) {
  const styles = useStyles();
  const { label, isRead } = useReceipt(message);
  return (
    <View style={styles.status}>
      <Text variant="badge" color="secondaryText">
        {formatTime(new Date(message.sent_at))}
      </Text>
      <Icon
        name={isRead ? 'checkmark-done' : 'checkmark'}
        color={isRead ? 'primary' : 'secondaryText'}
        size={15}
      />
      <Text variant="badge" color="secondaryText" style={styles.receiptLabel}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  firstInGroup: { paddingTop: spacing.sm + 2 },
  laterInGroup: { paddingTop: 3 },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  unreadMarker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  unreadLine: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.primary },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end', paddingLeft: '18%' },
  incomingLine: { paddingRight: '14%' },
  avatar: { width: AVATAR_SIZE },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  receiptLabel: { flexShrink: 1 },
}));
