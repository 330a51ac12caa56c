import { randomUUID } from 'expo-crypto';

import { selectThreadMember } from './selectors';
import { type Message, UNSENT_SEQUENCE } from './types';

import { i18n } from '@/i18n';
import { updateEffect, type Upload } from '@/lib/sync/mutation';
import { createRecord, deleteRecord, enqueueMutation } from '@/store/mutations';
import { getActiveReplica } from '@/store/session';

export function describeMessage({ text, image_key }: Message): string {
  return image_key ? `📷 ${text || i18n.t('chat.photo')}` : text;
}

export function sendMessage(threadId: string, text: string, upload: Upload | null): void {
  const message: Message = {
    id: randomUUID(),
    thread_id: threadId,
    sender_id: getActiveReplica().memberId,
    sequence: UNSENT_SEQUENCE,
    text,
    image_key: upload?.key ?? null,
    sent_at: new Date().toISOString(),
  };
  createRecord('messages', message, {
    label: describeMessage(message),
    uploads: upload ? [upload] : undefined,
    orderGroup: `thread/${threadId}`,
    socketEvent: 'message:send',
  });
}

/** A message that still waits in the queue is withdrawn, so nobody ever receives it. */
export function deleteMessage(message: Message): void {
  const replica = getActiveReplica();
  const queuedSend = replica.store
    .getState()
    .unsentMutations.find(({ effects }) => effects.some(({ id }) => id === message.id));
  if (queuedSend && replica.withdraw(queuedSend.key)) return;
  deleteRecord('messages', message.id, {
    label: `${i18n.t('chat.deleteMessage')}: ${describeMessage(message)}`,
  });
}

export function markThreadRead(threadId: string, sequence: number): void {
  const { store, memberId } = getActiveReplica();
  const position = selectThreadMember(store.getState().tables, threadId, memberId);
  if (!position || position.read_sequence >= sequence) return;
  enqueueMutation({
    route: 'messages/read',
    body: { thread_id: threadId, sequence },
    effects: [updateEffect('thread-members', position.id, { read_sequence: sequence })],
    label: `${i18n.t('chat.title')}: ${i18n.t('chat.read')}`,
    ignoresNotFound: true,
    isAutomatic: true,
    socketEvent: 'message:read',
  });
}
