import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getSwitchToLiveRow = (page: Page) => page.getByRole('button', { name: 'Switch to Live' });
const getTraderCard = (page: Page) => page.getByTestId('plan-trader');

test('acceptance 7: Switch to Live without a plan opens Plans and stays in paper', async ({
  app,
  page,
  user,
}) => {
  await user.connectBrokerage();
  await app.launchAs(user);
  await app.tapButton('Settings');

  await getSwitchToLiveRow(page).click();

  await expect(app.getButton('Subscribe to Trader')).toBeVisible();
  expect((await user.callApi('GET', '/me')).activeMode).toBe('paper');
});

test('acceptance 11: Restore after a reinstall shows Trader and allows live mode', async ({
  app,
  control,
  page,
  user,
}) => {
  const { id } = await user.callApi('GET', '/me');
  await control.verifyEmail(user.email);
  // Only the store knows of this subscription, so nothing but Restore can grant the plan.
  await control.post(`/stores/device/app_store/${id}/purchase`, {
    productId: 'sayso.trader.monthly',
    accountToken: id,
  });
  await app.launchAs(user, '/plans');
  await expect(page.getByText('You’re on Free')).toBeVisible();

  await app.tapButton('Restore Purchases');

  await expect(getTraderCard(page)).toContainText('Current plan');
  await user.callApi('PUT', '/broker/mode', { mode: 'live', liveConfirmed: true });
  expect((await user.callApi('GET', '/me')).activeMode).toBe('live');
});

test('a live trade: subscribe, verify email, confirm, connect, confirm the order, fill', async ({
  app,
  control,
  page,
  user,
}) => {
  await app.launchAs(user, '/settings');
  await getSwitchToLiveRow(page).click();
  await app.tapButton('Subscribe to Trader');
  await page.getByRole('button', { name: 'Set up live trading' }).click();

  await app.tapButton('Verify email');
  await app.tapButton('Send code');
  await app.fillField('6-digit code', await control.readMailedCode(user.email, /verif/i));
  await app.tapButton('Verify');
  await app.tapButton('Done');

  await app.tapButton('Connect');
  await app.authorizeBrokerage('Use real money');
  await expect(page.getByText('This account uses real money.')).toBeVisible();

  const { qty, symbol } = await user.waitForProposal();
  await page.goto('/signals');
  await app.tapButton('Approve');
  await expect(page.getByTestId('live-approval-sheet')).toContainText(`Buy ${qty} ${symbol} at ~`);
  await app.tapButton(`Buy ${qty} ${symbol}`);
  await expect(page.getByText('Waiting for the fill').first()).toBeVisible();
  await control.fillOrders();

  await app.openTab('Trades');
  await expect(
    page.getByRole('button', { name: `Bought ${qty} ${symbol} at` }).first(),
  ).toBeVisible();
  const { positions } = await user.callApi('GET', '/positions');
  expect(positions).toMatchObject([{ mode: 'live', qty, symbol }]);
});

test.describe('with the dev panel', () => {
  test.use({ showsDevPanel: true });

  test('a failed purchase leaves the plan unchanged', async ({ app, page, user }) => {
    await app.launchAs(user, '/plans');
    await app.tapButton('Dev panel');
    await page.getByRole('radio', { name: 'Store' }).click();
    await page.getByRole('radio', { name: 'Fail' }).click();
    await app.tapButton('Close');

    await app.tapButton('Subscribe to Trader');

    await expect(page.getByTestId('toast')).toContainText('Try again.');
    expect((await user.callApi('GET', '/me')).plan).toBe('none');
  });

  test('a refund returns the account to Free', async ({ app, page, user }) => {
    await app.launchAs(user, '/plans');
    await app.tapButton('Subscribe to Trader');
    await expect(getTraderCard(page)).toContainText('Current plan');
    await app.tapButton('Dev panel');
    await page.getByRole('radio', { name: 'Store' }).click();

    await app.tapButton('Refund subscription');

    await expect(page.getByText('You’re on Free:')).toBeVisible();
  });
});
