import { type ReactNode, type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useMarkRead } from './hooks';
import { isSent, selectThreadMessages, selectUnreadMessages } from './selectors';
import { buildTimeline, type TimelineEntry } from './timeline';
import type { Thread } from './types';

import { HistoryFooter, IconButton } from '@/components';
import { useNow } from '@/lib/useNow';
import { useHistory } from '@/store/history';
import { useRecord, useReplica, useReplicaState } from '@/store/records';
import { createStyles, radius, spacing } from '@/theme';

// Within this distance of the newest message, the list follows new ones and marks them read.
const FOLLOW_DISTANCE = 120;
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
// Without a threshold, FlatList loads the older page only within 2 points of its end.
const PREFETCH_SCREEN_COUNT = 1;
// Day separators change only at midnight, which is on a quarter hour in every time zone.
const DAY_CHECK_INTERVAL_MS = 15 * 60_000;

interface MessageListProps {
  thread: Thread;
  listRef: RefObject<FlatList<TimelineEntry> | null>;
  empty: ReactNode;
}

/** Inverted, so that neither an older page nor the keyboard moves the messages on screen. */
export function MessageList({ thread, listRef, empty }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memberId, store } = useReplica();
  const now = useNow(DAY_CHECK_INTERVAL_MS);
  const messages = useReplicaState(({ tables }) => selectThreadMessages(tables, thread.id));
  const unreadCount = useReplicaState(
    ({ tables }) => selectUnreadMessages(tables, thread.id, memberId).length,
  );
  const [firstUnreadId] = useState(
    () => selectUnreadMessages(store.getState().tables, thread.id, memberId)[0]?.id,
  );
  const entries = useMemo(() => buildTimeline(messages, firstUnreadId), [messages, firstUnreadId]);
  const lastOwnId = entries.find(({ message }) => message.sender_id === memberId)?.message.id;

  const [isNewestVisible, setIsNewestVisible] = useState(true);
  useMarkRead(thread.id, isNewestVisible);

  const oldestSequence = messages.find(isSent)?.sequence ?? thread.last_sequence + 1;
  const pager = useHistory('messages', { thread_id: thread.id, before_sequence: oldestSequence });
  const hasOlder = oldestSequence > 1 && pager.hasMore;

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = useRecord('messages', selectedId);

  if (entries.length === 0 && !hasOlder) return <View style={styles.empty}>{empty}</View>;
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        data={entries}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isFamilyThread={thread.is_family}
            hasReceipt={item.message.id === lastOwnId}
            now={now}
            onSelect={setSelectedId}
          />
        )}
        initialNumToRender={15}
        ListFooterComponent={hasOlder ? <HistoryFooter pager={pager} /> : null}
        onEndReached={hasOlder && !pager.error ? pager.loadMore : undefined}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
        onScroll={({ nativeEvent }) =>
          setIsNewestVisible(nativeEvent.contentOffset.y <= FOLLOW_DISTANCE)
        }
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isNewestVisible && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-down"
            label={t('chat.showLatest')}
            badgeCount={unreadCount}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          thread={thread}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ floatingShadow }) => ({
  empty: { flex: 1, justifyContent: 'center' },
  // The list is inverted: its end is the top of the screen, where a short thread starts.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
}));
