import type { BillingClient } from '@/api/billingClient';
import { createUuid } from '@/lib/createUuid';
import { AppError } from '@/lib/errors';
import type { Purchase, PurchaseStatus } from '@/lib/purchase';

export type BillingOutcome = PurchaseStatus | 'unreachable';

/** A store account with at most one purchase, whose status is always `outcome`. */
export class FakeBillingClient implements BillingClient {
  outcome: BillingOutcome = 'paid';
  order: Omit<Purchase, 'status'> | null = null;

  async buyProduct(productId: string): Promise<Purchase> {
    const status = this.getStatus();
    this.order ??= { productId, reference: createUuid(), at: new Date().toISOString() };
    return { ...this.order, status };
  }

  async listPurchases(): Promise<Purchase[]> {
    const status = this.getStatus();
    return this.order ? [{ ...this.order, status }] : [];
  }

  private getStatus(): PurchaseStatus {
    if (this.outcome === 'unreachable')
      throw new AppError('STORE_UNREACHABLE', 'outcome is unreachable');
    return this.outcome;
  }
}
