import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import type { StoreBillingModule } from '../../../modules/store-billing';
import type { Billing, Offer, Store, StoreTransaction } from '../interfaces/billing';

import { isHigherTier, PRODUCT_IDS, PRODUCTS, type Tier } from '@/lib/products';

function hasKnownProduct(value: { productId: string }): boolean {
  return value.productId in PRODUCTS;
}

function getManagementUrl(store: Store): string {
  if (store === 'app_store') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  return `https://play.google.com/store/account/subscriptions?package=${packageName}`;
}

export function createBilling(
  native: StoreBillingModule = requireNativeModule('StoreBilling'),
  store: Store = Platform.OS === 'ios' ? 'app_store' : 'play_store',
): Billing {
  async function getTransactions(): Promise<StoreTransaction[]> {
    return (await native.getTransactions()).filter(hasKnownProduct) as StoreTransaction[];
  }

  async function getActiveTransactions(): Promise<StoreTransaction[]> {
    return (await getTransactions()).filter(({ isActive }) => isActive);
  }

  return {
    store,
    getTransactions,
    getOffers: async () => (await native.getProducts(PRODUCT_IDS)) as Offer[],
    async purchase(productId, familyId) {
      // Apple replaces within a subscription group by itself. Google would bill both.
      const [current] = store === 'play_store' ? await getActiveTransactions() : [];
      const isUpgrade =
        current && isHigherTier(PRODUCTS[productId].tier, PRODUCTS[current.productId].tier);
      const result = await native.purchase({
        productId,
        familyId,
        replacedToken: current?.receipt,
        isDeferred: current !== undefined && !isUpgrade,
      });
      if (result.status !== 'purchased') return result;
      return { status: 'purchased', transaction: result.transaction as StoreTransaction };
    },
    restore: async () => ((await native.syncAccount()) ? getActiveTransactions() : 'cancelled'),
    currentTier: async () =>
      (await getActiveTransactions())
        .map(({ productId }) => PRODUCTS[productId].tier)
        .reduce<Tier>((best, tier) => (isHigherTier(tier, best) ? tier : best), 'free'),
    onTransaction(listener) {
      const subscription = native.addListener('onTransaction', (transaction) => {
        if (hasKnownProduct(transaction)) listener(transaction as StoreTransaction);
      });
      return () => subscription.remove();
    },
    finishTransaction: ({ id }) => native.finishTransaction(id),
    openManagement: () => Linking.openURL(getManagementUrl(store)),
  };
}
