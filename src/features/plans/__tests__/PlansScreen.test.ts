import { advanceTime } from '@test/device-events';
import { createUser } from '@test/factories/account';
import { createPlanOverview, createTraderOverview } from '@test/factories/plans';
import { respondNever, respondWithError, type Routes } from '@test/fake-api';
import { createFakeBilling, TRADER_PURCHASE } from '@test/fake-billing';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import type { Billing } from '@/services/billing';
import { useConnectivityStore } from '@/stores/connectivity-store';

import { PlansScreen } from '../PlansScreen';

const VERIFY_ROUTE = 'POST /billing/purchases';

function renderPlans(routes: Routes = {}, billingOverrides: Partial<Billing> = {}) {
  const billing = createFakeBilling(billingOverrides);
  const result = renderScreen(PlansScreen, {
    services: { billing },
    routes: {
      'GET /plans': createPlanOverview(),
      [VERIFY_ROUTE]: createTraderOverview(),
      ...routes,
    },
  });
  return { ...result, billing };
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const waitForPrices = () => screen.findByText('24,99 € / month');

async function pressButtonAfterLoad(name: string | RegExp) {
  await waitForPrices();
  await pressButton(name);
}

describe('content', () => {
  test('lists what a plan adds to the one below it', async () => {
    renderPlans();
    await waitForPrices();

    expect(screen.getByTestId('plan-traderPro')).toHaveTextContent(
      /Everything in Trader.*Trailing protective exits.*Full history export/,
    );
  });

  test.each([
    ['trader', 'You’re on Trader. It renews on February 11, 2027.'],
    ['signals', 'You’re on Trader. It changes to Signals on February 11, 2027.'],
    [null, 'You’re on Trader. It ends on February 11, 2027.'],
  ] as const)('describes a renewal as %s', async (renewalPlan, expectedText) => {
    renderPlans({ 'GET /plans': createTraderOverview({ renewalPlan }) });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('warns of a failed payment during the grace period', async () => {
    renderPlans({ 'GET /plans': createTraderOverview({ status: 'grace_period' }) });

    expect(await screen.findByText(/Fix it by February 11, 2027/)).toBeVisible();
  });

  test('Retry loads the prices after a store failure', async () => {
    const { getProducts } = createFakeBilling();
    jest.mocked(getProducts).mockRejectedValueOnce(new Error('Store unreachable'));
    renderPlans({}, { getProducts });

    await pressButton('Retry');

    expect(await waitForPrices()).toBeVisible();
  });

  test('leads a Trader without a live account to connect one', async () => {
    const { navigation } = renderPlans({ 'GET /me': createUser({ plan: 'trader' }) });

    await pressButtonAfterLoad(/Set up live trading/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ConnectBrokerage',
      params: { mode: 'live' },
    });
  });
});

describe('Subscribe', () => {
  test('shows the plan that the server verified', async () => {
    const { api } = renderPlans();

    await pressButtonAfterLoad('Subscribe to Trader');

    expect(
      await within(screen.getByTestId('plan-trader')).findByText('Current plan'),
    ).toBeVisible();
    expect(api.getRequests(VERIFY_ROUTE)[0]?.body).toEqual({
      store: 'app_store',
      receipt: 'signed-transaction',
    });
  });

  test.each([
    ['Trader Pro', 'sayso.trader_pro.monthly', true],
    ['Signals', 'sayso.signals.monthly', false],
  ])('tells the store whether %s is an upgrade', async (planName, productId, isUpgrade) => {
    const { billing } = renderPlans({ 'GET /plans': createTraderOverview() });

    await pressButtonAfterLoad(`Subscribe to ${planName}`);

    await screen.findByTestId('toast');
    expect(billing.purchase).toHaveBeenCalledWith(productId, { accountToken: 'user-1', isUpgrade });
  });

  test('a cancelled purchase sends and shows nothing', async () => {
    const { api } = renderPlans({}, { purchase: async () => ({ status: 'cancelled' }) });

    await pressButtonAfterLoad('Subscribe to Trader');
    await advanceTime(100);

    expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('a failed purchase asks to try again', async () => {
    renderPlans({}, { purchase: () => Promise.reject(new Error('Declined')) });

    await pressButtonAfterLoad('Subscribe to Trader');

    expect(await screen.findByTestId('toast')).toHaveTextContent(
      /your plan hasn’t changed. Try again./,
    );
  });

  test('a purchase that the server could not verify stays unfinished', async () => {
    const { billing } = renderPlans({
      [VERIFY_ROUTE]: respondWithError(503, 'store_unavailable', 'Store is down.'),
    });

    await pressButtonAfterLoad('Subscribe to Trader');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/you won’t be charged twice/);
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('a slow purchase blocks a second one', async () => {
    renderPlans({ [VERIFY_ROUTE]: respondNever });

    await pressButtonAfterLoad('Subscribe to Trader');

    await waitFor(() => expect(getButton('Subscribe to Signals')).toBeDisabled());
  });

  test.each([
    ['the store is retrying a payment', createTraderOverview({ status: 'on_hold' })],
    ['the other store bills the plan', createTraderOverview({ store: 'play_store' })],
    [
      'the server cannot verify this store',
      createPlanOverview({ unavailableStores: ['app_store'] }),
    ],
  ])('is disabled when %s', async (_, overview) => {
    renderPlans({ 'GET /plans': overview });
    await waitForPrices();

    expect(getButton('Subscribe to Trader Pro')).toBeDisabled();
  });

  test('is disabled offline', async () => {
    renderPlans();
    await waitForPrices();

    act(() => useConnectivityStore.setState({ isPhoneOnline: false }));

    expect(getButton('Subscribe to Trader')).toBeDisabled();
  });
});

describe('Restore Purchases', () => {
  const restore = async () => TRADER_PURCHASE;

  test('restores the store’s subscription', async () => {
    renderPlans({}, { restore });

    await pressButtonAfterLoad('Restore Purchases');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/Trader restored./);
  });

  test('says when there is nothing to restore', async () => {
    renderPlans();

    await pressButtonAfterLoad('Restore Purchases');

    expect(await screen.findByTestId('toast')).toHaveTextContent(
      /This store account has no active subscription./,
    );
  });

  test('shows the reason why the server refused the purchase', async () => {
    const refusal = respondWithError(409, 'purchase_already_linked', 'Linked to another account.');
    renderPlans({ [VERIFY_ROUTE]: refusal }, { restore });

    await pressButtonAfterLoad('Restore Purchases');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/Linked to another account./);
  });
});
