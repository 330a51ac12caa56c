import type { Message } from './types';

import type { Replica } from '@/lib/sync/Replica';
import { getTable } from '@/lib/sync/records';
import { getSocket } from '@/lib/sync/socket';
import { useSession } from '@/store/session';

const JOIN_TIMEOUT_MS = 3000;

function findThread(replica: Replica, threadId: string) {
  return getTable(replica.store.getState().tables, 'threads').get(threadId);
}

/** Shows the message ahead of the pull, whose copy then replaces this one. */
function handleNewMessage({ family_id, message }: { family_id: string; message: Message }): void {
  const replica = useSession.getState().replicas.find(({ familyId }) => familyId === family_id);
  // Without the thread, the member lost access while the event was in flight.
  if (replica && findThread(replica, message.thread_id)) replica.addHistory('messages', [message]);
}

/** Returns the function that stops listening. */
export function listenForMessages(): () => void {
  const socket = getSocket().on('message:new', handleNewMessage);
  return () => void socket.off('message:new', handleNewMessage);
}

/** Pulls unless the server confirms that the cache has the thread's newest message. */
export async function joinThread(replica: Replica, threadId: string): Promise<void> {
  const socket = getSocket();
  // Connecting starts a pull by itself.
  if (!socket.connected) return;
  const acknowledgement: { body: { last_sequence?: number } } | null = await socket
    .timeout(JOIN_TIMEOUT_MS)
    .emitWithAck('thread:join', { family_id: replica.familyId, body: { thread_id: threadId } })
    .catch(() => null);
  const cachedSequence = findThread(replica, threadId)?.last_sequence;
  if (acknowledgement?.body.last_sequence !== cachedSequence) await replica.pull();
}
