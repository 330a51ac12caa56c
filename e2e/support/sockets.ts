import { io, type Socket } from 'socket.io-client';

const ACK_TIMEOUT_MS = 10_000;

export interface Acknowledgement {
  status: number;
  body: Record<string, unknown>;
}

export function waitForEvent<Payload>(socket: Socket, event: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(event, resolve));
}

/** Connects as the app does. Rejects with the server's reason when the handshake is refused. */
export function connectSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export function emitEvent(
  socket: Socket,
  event: string,
  ...payload: unknown[]
): Promise<Acknowledgement> {
  return socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, ...payload);
}

export function emitMessage(
  socket: Socket,
  ids: { familyId: string; threadId: string },
  text: string,
): Promise<Acknowledgement> {
  return emitEvent(socket, 'message:send', {
    family_id: ids.familyId,
    idempotency_key: crypto.randomUUID(),
    body: { id: crypto.randomUUID(), thread_id: ids.threadId, text },
  });
}
