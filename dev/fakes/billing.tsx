import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { Card, Row, SelectRow } from '@/components';
import { PRODUCT_IDS, type ProductId, PRODUCTS } from '@/lib/products';
import type { Billing, StoreTransaction } from '@/platform/interfaces/billing';
import { showToast } from '@/store/toast';

// Outside the app's own keys, so that the store account outlives a reinstall.
const STORAGE_KEY = 'dev/billing';

const PRICES: Record<ProductId, string> = {
  premium_yearly: '€29.99',
  premium_monthly: '€3.49',
  family_plus_yearly: '€49.99',
  family_plus_monthly: '€5.99',
};

const OUTCOMES = ['succeed', 'cancel', 'fail', 'await approval', 'store unavailable'] as const;
type Outcome = (typeof OUTCOMES)[number];

const useFakeStore = create(() => ({
  outcome: 'succeed' as Outcome,
  pendingPurchase: null as { productId: ProductId; familyId: string } | null,
}));
const listeners = new Set<(transaction: StoreTransaction) => void>();

/** As in a real subscription group, the account holds one subscription at a time. */
async function loadTransactions(): Promise<StoreTransaction[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function saveTransaction(transaction: StoreTransaction): Promise<StoreTransaction> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([transaction]));
  return transaction;
}

/** server/dev/billing.py reads the receipt. */
async function addTransaction(productId: ProductId, familyId: string, isFinished = false) {
  const id = (await loadTransactions())[0]?.id ?? randomUUID();
  const receipt = JSON.stringify({
    reference: id,
    family_id: familyId,
    product_id: productId,
    purchased_at: new Date(),
    expires_at: addMonths(new Date(), PRODUCTS[productId].period === 'yearly' ? 12 : 1),
  });
  return saveTransaction({ id, productId, receipt, familyId, isActive: true, isFinished });
}

function getOutcome(...failingOutcomes: Outcome[]): Outcome {
  const { outcome } = useFakeStore.getState();
  if (failingOutcomes.includes(outcome)) throw new Error(`The fake store is set to "${outcome}"`);
  return outcome;
}

export const fakeBilling: Billing = {
  store: 'app_store',
  async getOffers() {
    getOutcome('store unavailable');
    return PRODUCT_IDS.map((productId) => ({ productId, price: PRICES[productId] }));
  },
  async purchase(productId, familyId) {
    const outcome = getOutcome('fail', 'store unavailable');
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome === 'await approval') {
      useFakeStore.setState({ pendingPurchase: { productId, familyId } });
      return { status: 'pending' };
    }
    return { status: 'purchased', transaction: await addTransaction(productId, familyId) };
  },
  restore: async () =>
    getOutcome('fail', 'store unavailable') === 'cancel' ? 'cancelled' : loadTransactions(),
  async currentTier() {
    const [transaction] = await loadTransactions();
    return transaction ? PRODUCTS[transaction.productId].tier : 'free';
  },
  getTransactions: loadTransactions,
  onTransaction(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async finishTransaction(transaction) {
    await saveTransaction({ ...transaction, isFinished: true });
  },
  openManagement: async () => showToast('A phone opens the store’s subscription page here.'),
};

export const billingControls = {
  setOutcome: (outcome: Outcome) => useFakeStore.setState({ outcome }),
  async approvePendingPurchase(): Promise<void> {
    const { pendingPurchase } = useFakeStore.getState();
    if (!pendingPurchase) return;
    useFakeStore.setState({ pendingPurchase: null });
    const transaction = await addTransaction(pendingPurchase.productId, pendingPurchase.familyId);
    listeners.forEach((listener) => listener(transaction));
  },
  /** Gives the store account a purchase of which the server knows nothing. */
  addTransaction,
  getTransactions: loadTransactions,
  resetAccount: () => AsyncStorage.removeItem(STORAGE_KEY),
};

export function BillingMenu() {
  const { outcome, pendingPurchase } = useFakeStore();
  return (
    <Card>
      <SelectRow
        label="Purchases"
        value={outcome}
        options={OUTCOMES.map((value) => ({ value, label: value }))}
        onChange={billingControls.setOutcome}
      />
      {pendingPurchase && (
        <Row title="Approve the purchase" onPress={billingControls.approvePendingPurchase} />
      )}
      <Row title="Use a new store account" onPress={billingControls.resetAccount} />
    </Card>
  );
}
