import type { Billing } from '@/services/billing';

export const TRADER_PURCHASE = {
  id: 'transaction-1',
  productId: 'sayso.trader.monthly',
  receipt: 'signed-transaction',
};

export function createFakeBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    store: 'app_store',
    getProducts: jest.fn().mockResolvedValue([
      { productId: 'sayso.signals.monthly', displayPrice: '9,99 €' },
      { productId: 'sayso.trader.monthly', displayPrice: '24,99 €' },
      { productId: 'sayso.trader_pro.monthly', displayPrice: '49,99 €' },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', purchase: TRADER_PURCHASE }),
    restore: jest.fn().mockResolvedValue(null),
    currentEntitlement: jest.fn().mockResolvedValue(null),
    finishPurchase: jest.fn(async () => {}),
    onPurchaseUpdate: jest.fn(() => () => {}),
    openSubscriptionSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
