import { setUpInMemoryApi } from '@dev/testing/network';

import { callApi } from './client';
import { NetworkError } from './errors';
import { parseResponse, REQUEST_TIMEOUT_MS } from './http';
import { revokeTokens, sendPendingRevocation, useTokens } from './tokens';

import { useConnection } from '@/store/connection';

const server = setUpInMemoryApi();

function getMe() {
  return callApi('get', '/api/v1/me');
}

function getRequestsTo(path: string) {
  return server.api.requests.filter((request) => request.path === path);
}

test('three requests that get 401 together share one refresh', async () => {
  server.api.accessToken = 'renewed';

  await Promise.all([getMe(), getMe(), getMe()]);

  expect(getRequestsTo('/oauth/token')).toHaveLength(1);
});

test('a lost refresh response keeps the session, and the retry succeeds', async () => {
  server.api.accessToken = 'renewed';
  server.api.findFault = ({ path }) => (path === '/oauth/token' ? { type: 'drop' } : undefined);
  await expect(getMe()).rejects.toThrow(NetworkError);
  server.api.findFault = () => undefined;

  await getMe();

  expect(useTokens.getState().tokens?.access_token).toBe('renewed');
});

test.each([
  [400, false],
  [500, true],
  [503, true],
])('after a refresh that answers %i, being signed in is %s', async (status, expected) => {
  server.api.accessToken = 'renewed';
  server.api.findFault = ({ path }) =>
    path === '/oauth/token' ? { type: 'refuse', status } : undefined;

  await expect(getMe()).rejects.toThrow();

  expect(useTokens.getState().tokens !== null).toBe(expected);
});

test('a request without an answer times out', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server.api.findFault = () => ({ type: 'delay', until: new Promise(() => {}) });
  const request = getMe();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();

  await expect(request).rejects.toThrow(NetworkError);
});

test('offline, a request fails without being sent', async () => {
  useConnection.setState({ isConnected: false });

  await expect(getMe()).rejects.toThrow(NetworkError);

  expect(server.api.requests).toEqual([]);
});

test('a captive portal’s page is no acknowledgement', () => {
  expect(() => parseResponse(200, '<html>Hotel Wi-Fi</html>')).toThrow(NetworkError);
});

test('an offline sign-out revokes the session after reconnecting', async () => {
  useConnection.setState({ isConnected: false });
  await revokeTokens();
  await sendPendingRevocation();
  useConnection.setState({ isConnected: true });

  await sendPendingRevocation();

  expect(getRequestsTo('/oauth/revoke').at(-1)?.body).toContain('token=refresh');
});
