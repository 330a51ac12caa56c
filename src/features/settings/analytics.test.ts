import { act, renderHook } from '@testing-library/react-native';

import { ScreenTracker, SEND_INTERVAL_MS } from './analytics';

import { callApi } from '@/lib/api/client';
import type { Me } from '@/lib/api/types';
import { useSession } from '@/store/session';

const mockListeners = new Set<() => void>();
let mockRoute: object;

jest.mock('@/lib/api/client', () => ({ callApi: jest.fn(async () => undefined) }));
jest.mock('@/lib/navigation', () => ({
  navigationRef: {
    getCurrentRoute: () => mockRoute,
    addListener(_event: string, listener: () => void) {
      mockListeners.add(listener);
      return () => mockListeners.delete(listener);
    },
  },
}));

function setOptIn(analytics_opt_in: boolean): void {
  act(() => useSession.setState({ me: { analytics_opt_in } as Me }));
}

function openListScreen(): void {
  mockRoute = { key: 'List-1', name: 'List', params: { listId: 'private' } };
  mockListeners.forEach((listener) => listener());
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') });
  jest.mocked(callApi).mockClear();
});

afterEach(() => jest.useRealTimers());

test('nothing is sent without the opt-in', () => {
  setOptIn(false);
  renderHook(ScreenTracker);

  openListScreen();
  jest.advanceTimersByTime(SEND_INTERVAL_MS);

  expect(callApi).not.toHaveBeenCalled();
});

test('a screen view is sent once, as a name and a time', () => {
  setOptIn(true);
  renderHook(ScreenTracker);

  openListScreen();
  openListScreen();
  jest.advanceTimersByTime(2 * SEND_INTERVAL_MS);

  const events = [{ name: 'screen.List', occurred_at: '2027-01-10T09:00:00.000Z' }];
  expect(jest.mocked(callApi).mock.calls).toEqual([
    ['post', '/api/v1/analytics/events', { body: { events } }],
  ]);
});

test('opting out discards unsent events', () => {
  setOptIn(true);
  renderHook(ScreenTracker);
  openListScreen();

  setOptIn(false);
  jest.advanceTimersByTime(SEND_INTERVAL_MS);

  expect(callApi).not.toHaveBeenCalled();
});
