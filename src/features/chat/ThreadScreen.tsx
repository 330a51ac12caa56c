import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';

import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { findPartner, getThreadTitle } from './selectors';
import { joinThread } from './socketEvents';
import type { TimelineEntry } from './timeline';
import type { Thread } from './types';

import { Avatar, AvatarStack, EmptyState, MissingRecordScreen, Notice, Screen } from '@/components';
import { useSuppressPush } from '@/features/notifications/public';
import type { ScreenProps } from '@/lib/navigation';
import { useActiveMembers, useRecord, useRecords, useReplica, useTable } from '@/store/records';
import { createStyles, spacing } from '@/theme';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const thread = useRecord('threads', route.params.threadId);
  // A tapped push can change the params of the open screen.
  return thread ? <ThreadContent key={thread.id} thread={thread} /> : <MissingRecordScreen />;
}

function ThreadContent({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const replica = useReplica();
  const members = useTable('members');
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const partner = findPartner(thread, members, replica.memberId);
  const name = getThreadTitle(thread, members, replica.memberId, t);

  useSuppressPush(thread.id);
  useFocusEffect(useCallback(() => void joinThread(replica, thread.id), [replica, thread.id]));

  const footer = thread.is_writable ? (
    <MessageComposer
      threadId={thread.id}
      onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
    />
  ) : (
    <View style={styles.closedBar}>
      <Notice
        icon="lock-closed-outline"
        message={t(partner?.status === 'removed' ? 'chat.partnerLeft' : 'chat.notWritable', {
          name,
        })}
      />
    </View>
  );

  return (
    <Screen
      title={name}
      isScrollable={false}
      actions={partner ? <Avatar member={partner} size={36} /> : <ThreadAvatars thread={thread} />}
      footer={footer}
    >
      <MessageList
        thread={thread}
        listRef={listRef}
        empty={
          <EmptyState
            icon={partner ? 'lock-closed-outline' : 'chatbubbles-outline'}
            title={t('chat.noMessages')}
            message={
              partner ? t('chat.directEmptyMessage', { name }) : t('chat.familyEmptyMessage')
            }
          />
        }
      />
    </Screen>
  );
}

function ThreadAvatars({ thread }: { thread: Thread }) {
  const rows = useRecords('thread-members').filter(({ thread_id }) => thread_id === thread.id);
  const members = useActiveMembers().filter(({ id }) => rows.some((row) => row.member_id === id));
  return <AvatarStack members={members} maxCount={4} />;
}

const useStyles = createStyles(({ colors }) => ({
  closedBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
