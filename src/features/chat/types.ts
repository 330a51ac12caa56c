import type { RecordOf } from '@/lib/sync/records';

export type Thread = RecordOf<'threads'>;
export type ThreadMember = RecordOf<'thread-members'>;
export type Message = RecordOf<'messages'>;

export const MAX_MESSAGE_LENGTH = 4000;
/** The sequence of a queued message. The server numbers messages from 1. */
export const UNSENT_SEQUENCE = 0;
