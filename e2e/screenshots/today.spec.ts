import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/responses';

test('loading and error', async ({ app, page, user }) => {
  await captureLoadingAndError(page, '/broker/connections', 'today', () => app.launchAs(user));
});

test('no brokerage', async ({ app, captureScreen, control, page, user }) => {
  await control.advanceClock('one_minute');
  await app.launchAs(user);
  await expect(page.getByText('1 of 4 done')).toBeVisible();
  await captureScreen('today-no-brokerage');
});

test('a trading day', async ({ app, captureScreen, context, control, page, user }) => {
  await user.connectBrokerage();
  await user.openPosition();
  for (let stepCount = 0; stepCount < 20; stepCount++) await control.advanceClock('six_minutes');
  await user.waitForProposal(await control.scriptBreakout());
  await app.launchAs(user);
  await expect(page.getByTestId('price-chart')).toBeVisible();
  await captureScreen('today');

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen('today-offline');
  await context.setOffline(false);

  await control.advanceClock('close');
  await page.reload();
  await expect(page.getByText('The market opens')).toBeVisible();
  await captureScreen('today-market-closed');
});

test('reconnect in live mode', async ({ app, captureScreen, control, page, user }) => {
  await user.connectBrokerage('live');
  await control.expireBrokerToken();
  await control.advanceClock('one_minute');
  await app.launchAs(user);
  await expect(page.getByText('Reconnect brokerage')).toBeVisible();
  await captureScreen('today-reconnect');
});
