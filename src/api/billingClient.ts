import type { Purchase } from '@/lib/purchase';

/** The app store's billing. Both methods reject with `STORE_UNREACHABLE` when it cannot be reached. */
export interface BillingClient {
  buyProduct(productId: string): Promise<Purchase>;
  /** Returns the current state of every purchase of the signed-in account. */
  listPurchases(): Promise<Purchase[]>;
}
