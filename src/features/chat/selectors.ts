import type { TFunction } from 'i18next';

import { type Message, type Thread, type ThreadMember, UNSENT_SEQUENCE } from './types';

import type { Member } from '@/lib/api/types';
import { getRecords, type Table, type Tables } from '@/lib/sync/records';

const NO_MESSAGES: readonly Message[] = [];
const messageIndexes = new WeakMap<readonly Message[], Map<string, Message[]>>();

export function isSent(message: Message): boolean {
  return message.sequence !== UNSENT_SEQUENCE;
}

function getSortKey(message: Message): number {
  return isSent(message) ? message.sequence : Number.MAX_SAFE_INTEGER;
}

function indexMessages(messages: readonly Message[]): Map<string, Message[]> {
  const index = new Map<string, Message[]>();
  for (const message of messages) {
    const threadMessages = index.get(message.thread_id);
    if (threadMessages) threadMessages.push(message);
    else index.set(message.thread_id, [message]);
  }
  // The sort is stable, so unsent messages keep the order of the queue.
  index.forEach((items) => items.sort((first, second) => getSortKey(first) - getSortKey(second)));
  return index;
}

/** Oldest first, with unsent messages last. The array is stable until a message changes. */
export function selectThreadMessages(tables: Tables, threadId: string): readonly Message[] {
  const messages = getRecords(tables, 'messages');
  if (!messageIndexes.has(messages)) messageIndexes.set(messages, indexMessages(messages));
  return messageIndexes.get(messages)?.get(threadId) ?? NO_MESSAGES;
}

export function selectThreadMember(
  tables: Tables,
  threadId: string,
  memberId: string,
): ThreadMember | undefined {
  return getRecords(tables, 'thread-members').find(
    (row) => row.thread_id === threadId && row.member_id === memberId,
  );
}

/** Oldest first. The cache holds at least the newest 100, so a count below that is exact. */
export function selectUnreadMessages(
  tables: Tables,
  threadId: string,
  memberId: string,
): Message[] {
  const position = selectThreadMember(tables, threadId, memberId);
  if (!position) return [];
  return selectThreadMessages(tables, threadId).filter(
    (message) => message.sequence > position.read_sequence && message.sender_id !== memberId,
  );
}

export function countUnreadMessages(tables: Tables, memberId: string): number {
  return getRecords(tables, 'threads').reduce(
    (count, thread) => count + selectUnreadMessages(tables, thread.id, memberId).length,
    0,
  );
}

/** The direct threads with messages, latest first, and the empty ones that can be started. */
export function groupDirectThreads(tables: Tables): { started: Thread[]; available: Thread[] } {
  const findLastMessage = (thread: Thread) => selectThreadMessages(tables, thread.id).at(-1);
  const getLastTime = (thread: Thread) => Date.parse(findLastMessage(thread)?.sent_at ?? '');
  const threads = getRecords(tables, 'threads').filter((thread) => !thread.is_family);
  return {
    started: threads
      .filter(findLastMessage)
      .sort((first, second) => getLastTime(second) - getLastTime(first)),
    available: threads.filter((thread) => thread.is_writable && !findLastMessage(thread)),
  };
}

/** The other member of a direct thread. Undefined for the family thread. */
export function findPartner(
  thread: Thread,
  members: Table<'members'>,
  ownMemberId: string,
): Member | undefined {
  return members.get(thread.member_ids.find((id) => id !== ownMemberId) ?? '');
}

export function getThreadTitle(
  thread: Thread,
  members: Table<'members'>,
  ownMemberId: string,
  t: TFunction,
): string {
  return findPartner(thread, members, ownMemberId)?.display_name ?? t('chat.familyThread');
}

/** Who has read message, of the members who were in its thread when it was sent. */
export function getReceipt(
  message: Message,
  threadMembers: readonly ThreadMember[],
): { readerIds: string[]; recipientCount: number } {
  const recipients = threadMembers.filter(
    (row) =>
      row.thread_id === message.thread_id &&
      row.member_id !== message.sender_id &&
      row.joined_sequence < message.sequence,
  );
  const readers = recipients.filter((row) => row.read_sequence >= message.sequence);
  return { readerIds: readers.map((row) => row.member_id), recipientCount: recipients.length };
}
