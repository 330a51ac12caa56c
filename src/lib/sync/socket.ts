import { io, type Socket } from 'socket.io-client';

import { refreshTokens, useTokens } from '@/lib/api/tokens';
import { getServices } from '@/platform/services';

const REFUSED_RETRY_DELAY_MS = 2000;

let socket: Socket | null = null;

/** The app's one socket. It keeps its listeners across connections and sign-ins. */
export function getSocket(): Socket {
  socket ??= createSocket();
  return socket;
}

function createSocket(): Socket {
  let sentAccessToken = '';
  const created = io(getServices().apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: 30_000,
    auth: (sendAuth) => {
      sentAccessToken = useTokens.getState().tokens?.access_token ?? '';
      sendAuth({ token: sentAccessToken });
    },
  });
  created.on('connect_error', () => {
    // The client retries transport errors by itself, but not a refused handshake.
    if (created.active) return;
    void refreshTokens(sentAccessToken)
      .catch(() => undefined)
      .then(() => setTimeout(reconnectIfEnabled, REFUSED_RETRY_DELAY_MS));
  });
  return created;
}

let isEnabled = false;

function reconnectIfEnabled(): void {
  if (isEnabled) getSocket().connect();
}

export function setSocketEnabled(shouldConnect: boolean): void {
  isEnabled = shouldConnect;
  if (shouldConnect) getSocket().connect();
  else getSocket().disconnect();
}
