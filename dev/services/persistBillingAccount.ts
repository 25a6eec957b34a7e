import type { FakeBillingClient } from './FakeBillingClient';

const STORAGE_KEY = 'billingAccount';

/**
 * Keeps the account until the tab closes. The app's records are in `localStorage`, so clearing that
 * simulates a new install on the same account.
 */
export function persistBillingAccount(billingClient: FakeBillingClient): void {
  Object.assign(billingClient, JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));
  window.addEventListener('pagehide', () => {
    const { outcome, order } = billingClient;
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ outcome, order }));
  });
}
