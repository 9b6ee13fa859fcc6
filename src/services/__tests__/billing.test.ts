import { TRADER_PURCHASE } from '@test/fake-billing';
import { Linking, Platform } from 'react-native';

import { createStoreBilling, type StorePurchase } from '../billing';

const OPTIONS = { accountToken: 'user-1', isUpgrade: true };

function createBilling(currentPurchases: StorePurchase[] = []) {
  const nativeModule = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getCurrentPurchases: jest.fn(async () => [...currentPurchases]),
    syncPurchases: jest.fn(),
    finishPurchase: jest.fn(),
    addListener: jest.fn(),
  };
  return { billing: createStoreBilling(nativeModule), nativeModule };
}

test('a plan change names the purchase that it replaces', async () => {
  const { billing, nativeModule } = createBilling([TRADER_PURCHASE]);

  await billing.purchase('sayso.trader_pro.monthly', OPTIONS);

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith({
    productId: 'sayso.trader_pro.monthly',
    accountToken: 'user-1',
    isUpgrade: true,
    replacedProductId: 'sayso.trader.monthly',
    replacedPurchaseToken: 'signed-transaction',
  });
});

test('a purchase whose payment is pending is not replaced', async () => {
  const { billing, nativeModule } = createBilling([{ ...TRADER_PURCHASE, isPending: true }]);

  await billing.purchase('sayso.trader_pro.monthly', OPTIONS);

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(
    expect.objectContaining({ replacedProductId: null, replacedPurchaseToken: null }),
  );
});

test('buying an owned product returns its purchase without a second charge', async () => {
  const { billing, nativeModule } = createBilling([TRADER_PURCHASE]);

  const outcome = await billing.purchase('sayso.trader.monthly', OPTIONS);

  expect(outcome).toEqual({ status: 'purchased', purchase: TRADER_PURCHASE });
  expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
});

test('restore returns a purchase that only the store sync reveals', async () => {
  const currentPurchases: StorePurchase[] = [];
  const { billing, nativeModule } = createBilling(currentPurchases);
  nativeModule.syncPurchases.mockImplementation(async () => currentPurchases.push(TRADER_PURCHASE));

  expect(await billing.restore()).toEqual(TRADER_PURCHASE);
});

test('reading the current entitlement never asks for a store sign-in', async () => {
  const { billing, nativeModule } = createBilling();

  expect(await billing.currentEntitlement()).toBeNull();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

test('Manage opens the subscription settings of the platform’s store', async () => {
  await createBilling().billing.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
