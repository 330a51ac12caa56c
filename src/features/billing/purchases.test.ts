import { billingControls } from '@dev/fakes/billing';
import { buildFamily, buildMember } from '@dev/testing/records';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { buyProduct, recordLateTransaction, restorePurchases } from './purchases';

import { callApi } from '@/lib/api/client';
import { ResponseError, NetworkError } from '@/lib/api/errors';
import type { Member } from '@/lib/api/types';
import { Replica } from '@/lib/sync/Replica';
import { useSession } from '@/store/session';

jest.mock('@/lib/api/client');

const postPurchase = jest.mocked(callApi) as jest.Mock;
const pullChanges = jest.fn();
const owner = buildMember();
const family = buildFamily({ tier: 'free', owner_user_id: owner.user_id! });

async function openReplica(member: Member = owner): Promise<Replica> {
  const records = { families: [family], members: [member] };
  pullChanges.mockResolvedValue({
    cursor: '1.1',
    revision: 1,
    is_snapshot: true,
    removed_ids: [],
    records,
  });
  const replica = new Replica({
    userId: member.user_id!,
    familyId: family.id,
    memberId: member.id,
    storage: AsyncStorage,
    transport: { pullChanges, sendMutation: jest.fn(), uploadFile: jest.fn() },
    onWriteRefused: jest.fn(),
    onMembershipEnded: jest.fn(),
    onStorageError: jest.fn(),
  });
  await replica.pull();
  useSession.setState({ replicas: [replica], activeFamilyId: family.id });
  return replica;
}

beforeEach(() => {
  postPurchase.mockReset().mockResolvedValue({ status: 'active', product_id: 'premium_yearly' });
});

afterEach(() => Promise.all(useSession.getState().replicas.map((replica) => replica.close())));

test('a transaction is finished once the server has recorded it', async () => {
  const outcome = await buyProduct(await openReplica(), 'premium_yearly');

  expect(outcome).toEqual({ type: 'purchased', tier: 'premium' });
  expect(await billingControls.getTransactions()).toMatchObject([{ isFinished: true }]);
});

test.each([
  ['unconfirmed', new NetworkError('Timeout')],
  ['unconfirmed', new ResponseError(503, { code: 'store_unavailable', message: 'Later.' })],
  ['refused', new ResponseError(400, { code: 'invalid_purchase', message: 'No.' })],
])('a transaction stays unfinished and is %s after %s', async (expectedType, error) => {
  postPurchase.mockRejectedValue(error);

  const outcome = await buyProduct(await openReplica(), 'premium_yearly');

  expect(outcome.type).toBe(expectedType);
  expect(await billingControls.getTransactions()).toMatchObject([{ isFinished: false }]);
});

test('nothing is bought while the server is unreachable', async () => {
  const replica = await openReplica();
  pullChanges.mockRejectedValue(new NetworkError('Timeout'));

  expect(await buyProduct(replica, 'premium_yearly')).toEqual({ type: 'offline' });
  expect(await billingControls.getTransactions()).toEqual([]);
});

test('another family’s subscription is not replaced', async () => {
  const owned = await billingControls.addTransaction('premium_yearly', 'other-family', true);
  postPurchase.mockRejectedValue(
    new ResponseError(409, { code: 'subscription_in_use', message: 'Taken.' }),
  );

  const outcome = await buyProduct(await openReplica(), 'family_plus_yearly');

  expect(outcome).toEqual({ type: 'refused', message: 'Taken.' });
  expect(await billingControls.getTransactions()).toEqual([owned]);
});

test('buying a product that the account already has restores it', async () => {
  const owned = await billingControls.addTransaction('premium_yearly', family.id, true);

  const outcome = await buyProduct(await openReplica(), 'premium_yearly');

  expect(outcome.type).toBe('restored');
  expect(await billingControls.getTransactions()).toEqual([owned]);
});

test('a downgrade is reported as scheduled', async () => {
  postPurchase.mockResolvedValue({ status: 'active', product_id: 'family_plus_yearly' });

  expect((await buyProduct(await openReplica(), 'premium_yearly')).type).toBe('changeScheduled');
});

test('a subscription that the server finds ended is not reported as restored', async () => {
  await billingControls.addTransaction('premium_yearly', family.id, true);
  postPurchase.mockResolvedValue({ status: 'ended', product_id: 'premium_yearly' });

  expect(await restorePurchases(await openReplica())).toEqual({ type: 'nothingToRestore' });
});

test.each([
  ['is sent by the owner', owner, family.id, 1],
  ['is not sent by another member', buildMember(), family.id, 0],
  ['is not sent to a family that it does not name', owner, 'other-family', 0],
])('a late transaction %s', async (_name, member, familyId, expectedCount) => {
  await openReplica(member);

  await recordLateTransaction(await billingControls.addTransaction('premium_yearly', familyId));

  expect(postPurchase).toHaveBeenCalledTimes(expectedCount);
});
