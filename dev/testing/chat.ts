import type { Message, Thread, ThreadMember } from '@/features/chat/types';

export function buildThread(fields: Partial<Thread> = {}): Thread {
  const defaults = { is_family: true, member_ids: [], is_writable: true, last_sequence: 0 };
  return { id: 'family', ...defaults, ...fields };
}

export function buildThreadMember(
  member_id: string,
  fields: Partial<ThreadMember> = {},
): ThreadMember {
  const defaults = { thread_id: 'family', joined_sequence: 0, read_sequence: 0 };
  return { id: `position-${member_id}`, member_id, ...defaults, ...fields };
}

export function buildMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    thread_id: 'family',
    sender_id: 'jonas',
    sequence,
    text: `Message ${sequence}`,
    image_key: null,
    sent_at: '2027-01-10T12:00:00Z',
    ...fields,
  };
}
