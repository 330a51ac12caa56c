import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from './types';

const TIME_SEPARATOR_GAP_MS = 30 * 60_000;

/** A message and how it joins its neighbours. A group is one sender's consecutive messages. */
export interface TimelineEntry {
  message: Message;
  separator: 'day' | 'time' | null;
  isFirstUnread: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function getSeparator(message: Message, previous?: Message): TimelineEntry['separator'] {
  if (!previous) return 'day';
  const time = Date.parse(message.sent_at);
  const previousTime = Date.parse(previous.sent_at);
  if (!isSameDay(time, previousTime)) return 'day';
  return time - previousTime >= TIME_SEPARATOR_GAP_MS ? 'time' : null;
}

/** Takes messages oldest first, and returns entries newest first, for an inverted list. */
export function buildTimeline(
  messages: readonly Message[],
  firstUnreadId?: string,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const message of messages) {
    const previous = entries.at(-1);
    const separator = getSeparator(message, previous?.message);
    const isFirstUnread = message.id === firstUnreadId;
    const isFirstInGroup =
      separator !== null || isFirstUnread || previous?.message.sender_id !== message.sender_id;
    if (previous) previous.isLastInGroup = isFirstInGroup;
    entries.push({ message, separator, isFirstUnread, isFirstInGroup, isLastInGroup: true });
  }
  return entries.reverse();
}
