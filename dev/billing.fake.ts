import { create } from 'zustand';

import { createApiClient, unwrapResponse } from '@/api/client';
import { showToast } from '@/components';
import {
  type Billing,
  DEVICE_STORE,
  type StoreProduct,
  type StorePurchase,
} from '@/services/billing';
import { deviceStorage } from '@/stores/device-storage';

import { callControlApi } from './control-api';
import { apiBaseUrl } from './server-urls';

export type StoreBehavior = 'succeed' | 'cancel' | 'fail' | 'slow';

const SLOW_RESPONSE_MS = 5_000;

export const useStoreBehavior = create<{ behavior: StoreBehavior }>(() => ({
  behavior: 'succeed',
}));

const api = createApiClient(apiBaseUrl);
const updateListeners = new Set<(purchase: StorePurchase) => void>();

/** Each Sayso account has a store account of its own, which a reinstall does not affect. */
async function getStoreAccountPath(): Promise<string> {
  const { id } = await unwrapResponse(api.GET('/me'));
  return `/stores/device/${DEVICE_STORE}/${id}`;
}

/** Applies the selected behaviour, and marks this installation as signed in to the store. */
async function signInToStore(): Promise<string> {
  const { behavior } = useStoreBehavior.getState();
  if (behavior === 'fail') throw new Error('The fake store’s behavior is set to "fail".');
  if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  const accountPath = await getStoreAccountPath();
  deviceStorage.setItem(accountPath, 'signed-in');
  return accountPath;
}

export async function refundSubscription(): Promise<void> {
  const purchase = await callControlApi<StorePurchase>(`${await getStoreAccountPath()}/refund`, {});
  updateListeners.forEach((listener) => listener(purchase));
}

/** Buys from the dev server's fake store, so the server verifies each receipt as in production. */
export const fakeBilling: Billing = {
  store: DEVICE_STORE,

  getProducts: () => callControlApi<StoreProduct[]>('/stores/device/products'),

  async purchase(productId, { accountToken }) {
    if (useStoreBehavior.getState().behavior === 'cancel') return { status: 'cancelled' };
    const purchase = await callControlApi<StorePurchase>(`${await signInToStore()}/purchase`, {
      productId,
      accountToken,
    });
    return { status: 'purchased', purchase };
  },

  restore: async () => callControlApi<StorePurchase | null>(`${await signInToStore()}/purchase`),

  async currentEntitlement() {
    const accountPath = await getStoreAccountPath();
    if (deviceStorage.getItem(accountPath) === null) return null;
    return callControlApi<StorePurchase | null>(`${accountPath}/purchase`);
  },

  finishPurchase: () => Promise.resolve(),

  onPurchaseUpdate(listener) {
    updateListeners.add(listener);
    return () => updateListeners.delete(listener);
  },

  openSubscriptionSettings() {
    showToast({ message: 'The fake store has no settings page. Use the dev panel.' });
    return Promise.resolve();
  },
};
