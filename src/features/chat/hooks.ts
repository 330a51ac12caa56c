import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { markThreadRead } from './mutations';
import { countUnreadMessages, getReceipt, selectThreadMessages } from './selectors';
import type { Message } from './types';

import { subscribeToAppState } from '@/lib/subscriptions';
import {
  useActiveMembers,
  useRecord,
  useRecords,
  useReplica,
  useReplicaState,
} from '@/store/records';

export function useUnreadMessageCount(): number {
  const { memberId } = useReplica();
  return useReplicaState(({ tables }) => countUnreadMessages(tables, memberId));
}

/** Advances the read position while the thread's newest message is in front of the user. */
export function useMarkRead(threadId: string, isNewestVisible: boolean): void {
  const { memberId } = useReplica();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const sequence = useReplicaState(
    ({ tables }) =>
      selectThreadMessages(tables, threadId)
        .filter(({ sender_id }) => sender_id !== memberId)
        .at(-1)?.sequence,
  );
  const isReading = isFocused && isForeground && isNewestVisible;
  useEffect(() => {
    if (isReading && sequence) markThreadRead(threadId, sequence);
  }, [isReading, sequence, threadId]);
}

/** "Sent", "Read" or "Read by Jonas and Lena", for a message that the server has stored. */
export function useReceipt(message: Message): { label: string; isRead: boolean } {
  const { t } = useTranslation();
  const isFamilyThread = useRecord('threads', message.thread_id)?.is_family;
  const { readerIds, recipientCount } = getReceipt(message, useRecords('thread-members'));
  const names = useActiveMembers()
    .filter(({ id }) => readerIds.includes(id))
    .map(({ display_name }) => display_name);
  const last = names.pop();
  if (last === undefined) return { label: t('chat.sent'), isRead: false };
  if (!isFamilyThread) return { label: t('chat.read'), isRead: true };
  if (readerIds.length === recipientCount && recipientCount > 2) {
    return { label: t('chat.readByEveryone'), isRead: true };
  }
  const joined = names.length ? t('chat.lastTwoNames', { first: names.join(', '), last }) : last;
  return { label: t('chat.readBy', { names: joined }), isRead: true };
}
