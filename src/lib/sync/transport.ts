import type { Transport } from './QueueSender';
import type { Mutation } from './mutation';
import { getSocket } from './socket';

import { i18n } from '@/i18n';
import { callApi, sendJson } from '@/lib/api/client';
import { ResponseError } from '@/lib/api/errors';
import { uploadMedia } from '@/lib/api/media';
import type { Schemas } from '@/lib/api/types';

const SOCKET_ACK_TIMEOUT_MS = 3000;

interface SocketAcknowledgement {
  status: number;
  body: unknown;
}

/** Returns false when the socket did not carry the mutation. Its key makes a REST resend safe. */
async function sendOverSocket(familyId: string, mutation: Mutation): Promise<boolean> {
  const socket = getSocket();
  if (!mutation.socketEvent || !socket.connected) return false;
  const acknowledgement: SocketAcknowledgement | null = await socket
    .timeout(SOCKET_ACK_TIMEOUT_MS)
    .emitWithAck(mutation.socketEvent, {
      family_id: familyId,
      idempotency_key: mutation.key,
      language: i18n.language,
      body: mutation.body,
    })
    .catch(() => null);
  if (!acknowledgement || acknowledgement.status === 401) return false;
  if (acknowledgement.status < 300) return true;
  throw new ResponseError(acknowledgement.status, acknowledgement.body as Schemas['Error']);
}

export function createTransport(familyId: string): Transport {
  return {
    pullChanges: (cursor) =>
      callApi('get', '/api/v1/families/{family_id}/sync', {
        params: { family_id: familyId },
        query: { cursor },
      }),
    async sendMutation(mutation) {
      if (await sendOverSocket(familyId, mutation)) return;
      await sendJson(mutation.method, `/api/v1/families/${familyId}/${mutation.path}`, {
        body: mutation.body,
        headers: { 'Idempotency-Key': mutation.key },
      });
    },
    uploadFile: (upload) => uploadMedia(familyId, upload),
  };
}
