import { Linking, Platform } from 'react-native';

import type { Schemas } from '@/api/types';

import type {
  PurchaseOutcome,
  StoreBillingModule,
  StoreProduct,
  StorePurchase,
} from '../../modules/store-billing/types';

export type { StoreProduct, StorePurchase };

type PurchaseOptions = {
  /** Binds the purchase to the signed-in account. */
  accountToken: string;
  /** An upgrade starts at once. Any other plan change starts at the next renewal. */
  isUpgrade: boolean;
};

/** The phone's store. A purchase grants nothing until the server has verified its receipt. */
export interface Billing {
  store: Schemas['Store'];
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string, options: PurchaseOptions): Promise<PurchaseOutcome>;
  /** Can ask the user to sign in to the store, so call it only after a tap. */
  restore(): Promise<StorePurchase | null>;
  currentEntitlement(): Promise<StorePurchase | null>;
  /** Call once the server has the purchase. Until then the store keeps delivering it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports purchases that complete outside purchase(). Returns the unsubscribe function. */
  onPurchaseUpdate(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

export const DEVICE_STORE = Platform.OS === 'android' ? 'play_store' : 'app_store';

const SUBSCRIPTION_SETTINGS_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  async function getNewestPurchase() {
    const [purchase] = await nativeModule.getCurrentPurchases();
    return purchase ?? null;
  }

  return {
    store: DEVICE_STORE,

    getProducts: (productIds) => nativeModule.getProducts(productIds),

    async purchase(productId, options) {
      const purchases = await nativeModule.getCurrentPurchases();
      const ownedPurchase = purchases.find(({ isPending }) => !isPending);
      // The store has charged for this product already, and only its verification is missing.
      if (ownedPurchase?.productId === productId) {
        return { status: 'purchased', purchase: ownedPurchase };
      }
      // Without the replaced purchase, Google Play would bill both plans.
      return nativeModule.purchaseProduct({
        productId,
        ...options,
        replacedProductId: ownedPurchase?.productId ?? null,
        replacedPurchaseToken: ownedPurchase?.receipt ?? null,
      });
    },

    async restore() {
      await nativeModule.syncPurchases();
      return getNewestPurchase();
    },

    currentEntitlement: getNewestPurchase,

    finishPurchase: (purchase) => nativeModule.finishPurchase(purchase.id),

    onPurchaseUpdate(listener) {
      const subscription = nativeModule.addListener('onPurchaseUpdate', listener);
      return () => subscription.remove();
    },

    async openSubscriptionSettings() {
      await Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[DEVICE_STORE]);
    },
  };
}
