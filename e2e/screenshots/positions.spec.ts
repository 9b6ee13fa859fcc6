import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/responses';

test.beforeEach(({ user }) => user.connectBrokerage());

test('loading and error', ({ page, app, user }) =>
  captureLoadingAndError(page, '/positions', 'positions', () => app.launchAs(user, '/positions')));

test('detail loading and error', async ({ page, app, user }) => {
  const path = `/positions/${(await user.openPosition()).id}`;
  await captureLoadingAndError(page, path, 'position-detail', () => app.launchAs(user, path));
});

test('no positions', async ({ page, app, user, captureScreen }) => {
  await app.launchAs(user, '/positions');
  await expect(page.getByText('No open positions')).toBeVisible();
  await captureScreen('positions-empty');
});

test('open positions', async ({ page, context, app, user, control, captureScreen }) => {
  await control.grantPlan(user.email, 'traderPro');
  const { symbol, stopPrice } = await user.openPosition();
  await user.openPosition(await control.scriptBreakout());
  const losingPosition = await user.openPosition(await control.scriptBreakout());
  await control.movePrice(symbol, 0.6);
  await control.movePrice(losingPosition.symbol, -0.5);
  await control.advanceClock('six_minutes');
  await app.launchAs(user, '/positions');
  await expect(page.getByTestId(`position-${symbol}`)).toContainText('+$');
  await captureScreen('positions');

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen('positions-offline');
  await context.setOffline(false);

  await page.getByTestId(`position-${symbol}`).click();
  await expect(page.getByTestId('price-chart')).toBeVisible();
  await captureScreen('position-detail');

  await context.setOffline(true);
  await expect(app.getButton('Close Position')).toBeDisabled();
  await captureScreen('position-detail-offline');
  await context.setOffline(false);

  await app.tapButton('Close Position');
  await captureScreen('position-close');
  await app.tapButton('Cancel');

  await app.tapButton('Raise stop');
  await app.fillField('New stop price', '1');
  await app.tapButton('Raise stop');
  await expect(page.getByText(/Enter more than/)).toBeVisible();
  await captureScreen('position-raise-stop');
  await app.fillField('New stop price', (Number(stopPrice) * 1.005).toFixed(2));
  await app.tapButton('Raise stop');
  await expect(page.getByText(/^Raised from/)).toBeVisible();
  await page.getByText('Stop managing').scrollIntoViewIfNeeded();
  await captureScreen('position-stop-raised');

  await page.getByText('Stop managing').click();
  await captureScreen('position-stop-managing');
  await app.tapButton('Stop managing');
  await expect(page.getByText('No longer managed')).toBeVisible();
  await captureScreen('position-released');
});

test('sale after hours', async ({ page, app, user, control, captureScreen }) => {
  const { id } = await user.openPosition();
  await control.advanceClock('close');
  await app.launchAs(user, `/positions/${id}`);
  await app.tapButton('Close Position');
  await captureScreen('position-close-after-hours');
  await app.tapButton('Sell at the open');
  await expect(page.getByText('Sells at the next open')).toBeVisible();
  await captureScreen('position-sale-queued');
});

test('missing stop', async ({ page, app, user, control, captureScreen }) => {
  const { symbol } = await user.openPosition();
  await app.launchAs(user, '/positions');
  await expect(page.getByText('Your position has a working stop')).toBeVisible();
  await control.cancelStop(symbol);
  await expect(page.getByText('Your position has a working stop')).toBeHidden({ timeout: 40_000 });
  await captureScreen('positions-stop-missing');
  await page.getByTestId(`position-${symbol}`).click();
  await expect(page.getByTestId('protection-notice')).toBeVisible();
  await captureScreen('position-stop-missing');
});

test('closed position', async ({ page, app, user, control, captureScreen }) => {
  const { id, symbol } = await user.openPosition();
  await control.fireStop(symbol);
  await app.launchAs(user, `/positions/${id}`);
  await expect(page.getByText('Position closed')).toBeVisible();
  await captureScreen('position-closed');
});

test('disconnected brokerage', async ({ page, app, user, captureScreen }) => {
  const { symbol } = await user.openPosition();
  await user.callApi('DELETE', '/broker?mode=paper');
  await app.launchAs(user, '/positions');
  await expect(page.getByText('Read-only')).toBeVisible();
  await captureScreen('positions-read-only');
  await page.getByTestId(`position-${symbol}`).click();
  await expect(page.getByTestId('price-chart')).toBeVisible();
  await captureScreen('position-read-only');
});

test('other mode', async ({ page, app, user, captureScreen }) => {
  await user.openPosition();
  await user.connectBrokerage('live');
  await app.launchAs(user, '/positions');
  await expect(page.getByText('1 paper position open')).toBeVisible();
  await captureScreen('positions-other-mode');
  await page.getByText('1 paper position open').click();
  await expect(page.getByTestId('protection-summary')).toBeVisible();
  await captureScreen('positions-other-mode-list');
});
