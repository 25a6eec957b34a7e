import { z } from 'zod';

export const AD_FREE_PRODUCT_ID = 'ad_free';

export const purchaseSchema = z.object({
  productId: z.string(),
  reference: z.string(),
  status: z.enum(['pending', 'paid', 'refused', 'refunded']),
  at: z.iso.datetime(),
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type PurchaseStatus = Purchase['status'];

/** Returns `paid` if any ad-free purchase is paid, else the status of the latest one. */
export function getAdFreeStatus(purchases: Purchase[]): PurchaseStatus | null {
  const statuses = purchases
    .filter(({ productId }) => productId === AD_FREE_PRODUCT_ID)
    .map(({ status }) => status);
  return statuses.includes('paid') ? 'paid' : (statuses.at(-1) ?? null);
}

/** Returns `purchases` with `updates` replacing those of the same reference, and appended otherwise. */
export function mergePurchases(purchases: Purchase[], updates: Purchase[]): Purchase[] {
  return [
    ...new Map(
      [...purchases, ...updates].map((purchase) => [purchase.reference, purchase]),
    ).values(),
  ];
}
