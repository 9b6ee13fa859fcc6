import { advanceTime } from '@test/device-events';
import { createTraderOverview } from '@test/factories/plans';
import { respondWithError } from '@test/fake-api';
import { createFakeBilling, TRADER_PURCHASE } from '@test/fake-billing';
import { renderScreen } from '@test/render-screen';
import { act } from '@testing-library/react-native';

import type { StorePurchase } from '@/services/billing';
import { useConnectivityStore } from '@/stores/connectivity-store';

import { usePurchaseSync } from '../use-purchase-sync';

const VERIFY_ROUTE = 'POST /billing/purchases';

function PurchaseSync() {
  usePurchaseSync();
  return null;
}

async function renderSync(purchase: StorePurchase | null, reply: object = createTraderOverview()) {
  const billing = createFakeBilling({ currentEntitlement: async () => purchase });
  const { api } = renderScreen(PurchaseSync, {
    services: { billing },
    routes: { [VERIFY_ROUTE]: reply },
  });
  await advanceTime(100);
  return { api, billing };
}

async function reopenApp() {
  act(() => useConnectivityStore.setState({ isForeground: false }));
  act(() => useConnectivityStore.setState({ isForeground: true }));
  await advanceTime(100);
}

test('the store’s current purchase is verified and finished at launch', async () => {
  const { billing } = await renderSync(TRADER_PURCHASE);

  expect(billing.finishPurchase).toHaveBeenCalledWith(TRADER_PURCHASE);
});

test('a verified purchase is not submitted again on foreground', async () => {
  const { api } = await renderSync(TRADER_PURCHASE);

  await reopenApp();

  expect(api.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a failed verification repeats on foreground', async () => {
  const outage = respondWithError(503, 'store_unavailable', 'Store is down.');
  const { api } = await renderSync(TRADER_PURCHASE, outage);

  await reopenApp();

  expect(api.getRequests(VERIFY_ROUTE)).toHaveLength(2);
});

test('a purchase that completes later is submitted', async () => {
  const { api, billing } = await renderSync(null);

  jest.mocked(billing.onPurchaseUpdate).mock.lastCall?.[0](TRADER_PURCHASE);
  await advanceTime(100);

  expect(api.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});
