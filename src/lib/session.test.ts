import { FAMILY_ID, setUpInMemoryApi } from '@dev/testing/network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import {
  configureSession,
  countUnsentWrites,
  endSession,
  refreshMe,
  restoreSession,
} from './session';

import { useTokens } from '@/lib/api/tokens';
import { getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';
import { enqueueMutation } from '@/store/mutations';
import { getActiveReplica, useSession } from '@/store/session';

const server = setUpInMemoryApi();

beforeEach(() =>
  configureSession({
    onWriteRefused: jest.fn(),
    onStorageError: jest.fn(),
    onMembershipEnded: jest.fn(),
    onSignedOut: jest.fn(),
  }),
);
afterEach(() => endSession({ keepsUnsent: false }));

async function signInAs(userId: string): Promise<void> {
  const memberships = [
    { member_id: `member-${userId}`, family_id: FAMILY_ID, family_name: 'Home' },
  ];
  server.api.me = { id: userId, locale: 'en', memberships };
  server.api.findFault = ({ key }) => (key ? { type: 'refuse', status: 503 } : undefined);
  useConnection.setState({ isConnected: true });
  useTokens.setState({ tokens: { access_token: 'access', refresh_token: 'refresh' } });
  await refreshMe();
  await getActiveReplica().pull();
}

function enqueueWrite(): void {
  enqueueMutation({ route: 'lists', label: 'Groceries' });
}

async function getFamilyKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('family/'));
}

test('signing out leaves nothing of the family on the phone', async () => {
  await signInAs('amina');
  enqueueWrite();

  await endSession({ keepsUnsent: false });

  expect(await getFamilyKeys()).toEqual([]);
});

test.each([
  ['the same user', 'amina', 1],
  ['another user', 'jonas', 0],
])('after an expired session, %s finds the right queue', async (_name, userId, expectedCount) => {
  await signInAs('amina');
  enqueueWrite();
  await endSession({ keepsUnsent: true });

  await signInAs(userId);

  expect(countUnsentWrites()).toBe(expectedCount);
});

test('membership_ended erases the family', async () => {
  await signInAs('amina');
  server.api.findFault = () => ({ type: 'refuse', status: 403, code: 'membership_ended' });

  await getActiveReplica().pull();

  await waitFor(async () => expect(await getFamilyKeys()).toEqual([]));
  expect(useSession.getState().replicas).toEqual([]);
});

test.each([403, 404, 500])('another %i keeps the family', async (status) => {
  await signInAs('amina');
  server.api.findFault = () => ({ type: 'refuse', status });

  await getActiveReplica().pull();

  expect(await getFamilyKeys()).not.toEqual([]);
});

test('tokens that survived a reinstall are discarded', async () => {
  await getServices().secureStorage.setItem('tokens', '{"access_token":"a","refresh_token":"r"}');

  await restoreSession();

  expect(await getServices().secureStorage.getItem('tokens')).toBeNull();
});
