import type { NativeTransaction } from '../../../modules/store-billing';
import type { Store } from '../interfaces/billing';

import { createBilling } from './billing';

function buildTransaction(productId: string, isActive = true): NativeTransaction {
  return { id: productId, productId, receipt: `${productId}.token`, isActive, isFinished: true };
}

function createAdapter(store: Store, transactions: NativeTransaction[]) {
  const native = {
    getProducts: jest.fn(),
    purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    syncAccount: jest.fn().mockResolvedValue(true),
    getTransactions: async () => transactions,
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  };
  return { native, billing: createBilling(native, store) };
}

test.each([
  ['premium_yearly', 'family_plus_monthly', false],
  ['family_plus_monthly', 'premium_yearly', true],
  ['premium_monthly', 'premium_yearly', true],
] as const)('on Play, %s is replaced by %s, deferred: %s', async (current, next, isDeferred) => {
  const { native, billing } = createAdapter('play_store', [buildTransaction(current)]);

  await billing.purchase(next, 'family');

  expect(native.purchase).toHaveBeenCalledWith({
    productId: next,
    familyId: 'family',
    replacedToken: `${current}.token`,
    isDeferred,
  });
});

test.each([
  ['play_store', []],
  ['app_store', [buildTransaction('premium_monthly')]],
] as const)(
  'a first purchase, or any on iOS, names no replaced token: %s',
  async (store, owned) => {
    const { native, billing } = createAdapter(store, [...owned]);

    await billing.purchase('premium_yearly', 'family');

    expect(native.purchase.mock.calls[0][0].replacedToken).toBeUndefined();
  },
);

test('restore returns only active transactions of known products', async () => {
  const active = buildTransaction('premium_yearly');
  const ignored = [buildTransaction('family_plus_yearly', false), buildTransaction('coins')];

  expect(await createAdapter('app_store', [active, ...ignored]).billing.restore()).toEqual([
    active,
  ]);
});

test('restore reports a cancelled sign-in', async () => {
  const { native, billing } = createAdapter('app_store', []);
  native.syncAccount.mockResolvedValue(false);

  expect(await billing.restore()).toBe('cancelled');
});

test.each([
  [[], 'free'],
  [['family_plus_monthly', 'premium_yearly'], 'family_plus'],
])('currentTier of %j is %s', async (productIds, expected) => {
  const transactions = productIds.map((productId) => buildTransaction(productId));

  expect(await createAdapter('app_store', transactions).billing.currentTier()).toBe(expected);
});
