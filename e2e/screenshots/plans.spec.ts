import { createTraderOverview } from '../../test/factories/plans';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, replaceResponse } from '../support/responses';

test('loading and error', async ({ app, page, user }) => {
  await captureLoadingAndError(page, '/plans', 'plans', () => app.launchAs(user, '/plans'));
});

test('free, subscribed and offline', async ({ app, captureScreen, context, page, user }) => {
  await app.launchAs(user, '/plans');
  await expect(page.getByText('$24.99')).toBeVisible();
  await captureScreen('plans');

  await app.tapButton('Subscribe to Trader');
  await expect(page.getByText('Set up live trading')).toBeVisible();
  await captureScreen('plans-subscribed');

  await app.tapButton('Subscribe to Signals');
  await expect(page.getByText('Starts at your next renewal')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('plans-downgrade');

  await context.setOffline(true);
  await expect(app.getButton('Restore Purchases')).toBeDisabled();
  await captureScreen('plans-offline');
});

test('failed payment and missing prices', async ({ app, captureScreen, page, user }) => {
  await replaceResponse(page, '/plans', createTraderOverview({ status: 'grace_period' }));
  await page.route('**/stores/device/products', (route) => route.abort());
  await app.launchAs(user, '/plans');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('plans-store-problems');
});
