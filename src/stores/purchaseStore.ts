import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, hasErrorCode } from '@/lib/errors';
import {
  AD_FREE_PRODUCT_ID,
  getAdFreeStatus,
  mergePurchases,
  purchaseSchema,
  type Purchase,
} from '@/lib/purchase';
import type { AppContainer } from './container';
import { createPersistedValue } from './persistence';
import { createSettingsStore } from './settingsStore';

interface PurchaseState {
  purchases: Purchase[];
  /** Rejects with `PURCHASE_REFUSED` or `STORE_UNREACHABLE`. */
  buyAdFree(): Promise<void>;
  /** Rejects with `NOTHING_TO_RESTORE` or `STORE_UNREACHABLE`. */
  restorePurchases(): Promise<void>;
  /** Picks up completed payments and refunds. An unreachable store changes nothing. */
  refreshPurchases(): Promise<void>;
}

export function createPurchaseStore(container: AppContainer): StoreApi<PurchaseState> {
  const { billingClient } = container.services;
  const settingsStore = container.get(createSettingsStore);
  const storage = createPersistedValue({
    key: 'purchases',
    version: 1,
    schema: z.array(purchaseSchema),
    defaultValue: [],
  });

  return createStore<PurchaseState>((set) => {
    async function applyUpdates(updates: Purchase[]): Promise<void> {
      if (updates.length === 0) return;
      const purchases = mergePurchases(await storage.load(), updates);
      set({ purchases });
      await settingsStore
        .getState()
        .updateSettings({ adFree: getAdFreeStatus(purchases) === 'paid' });
      await storage.save(purchases);
    }

    return {
      purchases: [],

      async buyAdFree() {
        const purchase = await billingClient.buyProduct(AD_FREE_PRODUCT_ID);
        await applyUpdates([purchase]);
        if (purchase.status === 'refused')
          throw new AppError('PURCHASE_REFUSED', `Purchase ${purchase.reference} was refused`);
      },

      async restorePurchases() {
        const purchases = await billingClient.listPurchases();
        await applyUpdates(purchases);
        const status = getAdFreeStatus(purchases);
        if (status === null || status === 'refused')
          throw new AppError('NOTHING_TO_RESTORE', `The ad-free purchase's status is ${status}`);
      },

      async refreshPurchases() {
        set({ purchases: await storage.load() });
        try {
          await applyUpdates(await billingClient.listPurchases());
        } catch (error) {
          if (!hasErrorCode(error, 'STORE_UNREACHABLE')) throw error;
        }
      },
    };
  });
}
