import { AppError } from '@/lib/errors';
import type { BillingClient } from '../billingClient';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new AppError('STORE_UNREACHABLE', 'The app includes no billing library'));
}

/** The production client. It never grants a purchase. */
export const unreachableBillingClient: BillingClient = {
  buyProduct: rejectAsUnreachable,
  listPurchases: rejectAsUnreachable,
};
