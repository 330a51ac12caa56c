import type { Schemas } from '@/lib/api/types';
import type { ProductId, Tier } from '@/lib/products';

export type Store = Schemas['Subscription']['store'];

export interface Offer {
  productId: ProductId;
  /** The billed amount, as the store formats it for the account's country. */
  price: string;
}

export interface StoreTransaction {
  id: string;
  productId: ProductId;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  receipt: string;
  /** The family that the purchase names. Absent for a purchase made outside the app. */
  familyId?: string | null;
  isActive: boolean;
  isFinished: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'cancelled' }
  /** Waits for Ask to Buy or a slow payment method. The result arrives through onTransaction. */
  | { status: 'pending' };

/** The phone's app store. A method rejects when the store fails. */
export interface Billing {
  store: Store;
  getOffers(): Promise<Offer[]>;
  purchase(productId: ProductId, familyId: string): Promise<PurchaseResult>;
  /** Returns the active transactions. May ask the user to sign in, so call it only on a tap. */
  restore(): Promise<StoreTransaction[] | 'cancelled'>;
  /** What the store account pays for. Only the server decides the family's tier. */
  currentTier(): Promise<Tier>;
  /** The active and the unfinished transactions. Never prompts. */
  getTransactions(): Promise<StoreTransaction[]>;
  /** Reports transactions that complete outside purchase(). Returns the unsubscribe function. */
  onTransaction(listener: (transaction: StoreTransaction) => void): () => void;
  /** Call only after the server has recorded the transaction. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  openManagement(): Promise<void>;
}
