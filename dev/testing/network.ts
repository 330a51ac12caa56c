/** Gives a test file real loopback networking, and an in-memory API for each test. */
import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { text } from 'node:stream/consumers';

import { createFakeServices } from '../fakeServices';
import { InMemoryApi } from '../inMemoryApi';

import { useTokens } from '@/lib/api/tokens';
import { configureServices } from '@/platform/services';
import { useConnection } from '@/store/connection';

export const FAMILY_ID = 'family';

/** Expo's fetch is a native module, which Jest does not have. */
async function fetchOverHttp(url: string, { body, ...options }: RequestInit) {
  const request = sendRequest(url, { ...options, agent: false } as object).end(body);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, text: () => text(response) };
}

export function setUpInMemoryApi(): { api: InMemoryApi } {
  const context = {} as { api: InMemoryApi };
  beforeEach(async () => {
    Object.defineProperty(globalThis, 'fetch', { value: fetchOverHttp, configurable: true });
    context.api = new InMemoryApi(FAMILY_ID);
    configureServices(createFakeServices(await context.api.start()));
    useConnection.setState({ isConnected: true, isServerReachable: true });
    useTokens.setState({ tokens: { access_token: 'access', refresh_token: 'refresh' } });
  });
  afterEach(() => context.api.stop());
  return context;
}
