import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BillingClient } from '@/api/billingClient';
import { unreachableBillingClient } from '@/api/device/unreachableBillingClient';
import type { Services } from '@/api/services';
import { FakeBillingClient } from '../../dev/services/FakeBillingClient';
import { createContainer } from './container';
import { createPurchaseStore } from './purchaseStore';
import { createSettingsStore } from './settingsStore';

let billing: FakeBillingClient;

beforeEach(() => {
  billing = new FakeBillingClient();
});

async function launchApp(billingClient: BillingClient = billing) {
  const container = createContainer({ billingClient } as Services);
  const settingsStore = container.get(createSettingsStore);
  const purchaseStore = container.get(createPurchaseStore);
  await settingsStore.getState().loadSettings();
  return {
    ...purchaseStore.getState(),
    isAdFree: () => settingsStore.getState().settings.adFree,
    listStatuses: () => purchaseStore.getState().purchases.map(({ status }) => status),
  };
}

test('a paid purchase removes ads', async () => {
  const app = await launchApp();

  await app.buyAdFree();

  expect(app.isAdFree()).toBe(true);
});

test('a pending purchase is recorded and keeps ads', async () => {
  billing.outcome = 'pending';
  const app = await launchApp();

  await app.buyAdFree();

  expect(app.listStatuses()).toEqual(['pending']);
  expect(app.isAdFree()).toBe(false);
});

test.each([
  ['refused', 'PURCHASE_REFUSED'],
  ['unreachable', 'STORE_UNREACHABLE'],
] as const)('the outcome %s fails with %s and keeps ads', async (outcome, code) => {
  billing.outcome = outcome;
  const app = await launchApp();

  await expect(app.buyAdFree()).rejects.toMatchObject({ code });

  expect(app.isAdFree()).toBe(false);
});

test.each([
  ['pending', 'paid', true],
  ['paid', 'refunded', false],
  ['paid', 'unreachable', true],
] as const)('after %s then %s, the next launch has adFree %s', async (first, second, expected) => {
  billing.outcome = first;
  await (await launchApp()).buyAdFree();
  billing.outcome = second;

  const app = await launchApp();
  await app.refreshPurchases();

  expect(app.isAdFree()).toBe(expected);
});

test('Restore removes ads on a new install', async () => {
  await (await launchApp()).buyAdFree();
  await AsyncStorage.clear();
  const app = await launchApp();

  await app.restorePurchases();

  expect(app.isAdFree()).toBe(true);
});

test('Restore reports an account with no purchase', async () => {
  const app = await launchApp();

  await expect(app.restorePurchases()).rejects.toMatchObject({ code: 'NOTHING_TO_RESTORE' });
});

test('the production client never grants a purchase', async () => {
  const app = await launchApp(unreachableBillingClient);

  await Promise.allSettled([app.buyAdFree(), app.restorePurchases()]);

  expect(app.isAdFree()).toBe(false);
});
