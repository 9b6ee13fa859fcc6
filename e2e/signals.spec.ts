import { expect, test } from './support/fixtures';

test.beforeEach(({ user }) => user.connectBrokerage());

test('acceptance 4: a swipe right is submitted, then filled, with a stop below the entry', async ({
  page,
  app,
  user,
  control,
}) => {
  const { symbol, qty } = await user.waitForProposal();
  await app.launchAs(user, '/signals');

  await app.swipeCard(page.getByTestId('signal-card'), 'right');

  await app.openTab('Trades');
  await expect(page.getByRole('button', { name: `Buy ${qty} ${symbol} Submitted` })).toBeVisible();
  await control.fillOrders();
  await expect(
    page.getByRole('button', { name: new RegExp(`^Bought ${qty} ${symbol} .*Filled`) }),
  ).toBeVisible();
  await app.openTab('Positions');
  const rowText = await page.getByTestId(`position-${symbol}`).innerText();
  const [entryPrice, stopPrice] = rowText
    .replaceAll(',', '')
    .match(/(?<=\$)[\d.]+/g)!
    .map(Number);
  expect(stopPrice).toBeLessThan(entryPrice);
});

test('acceptance 5: a swipe left skips, logs the decision and creates no order', async ({
  page,
  app,
  user,
}) => {
  const { id, symbol } = await user.waitForProposal();
  await app.launchAs(user, '/signals');

  await app.swipeCard(page.getByTestId('signal-card'), 'left');

  await app.openTab('Trades');
  await expect(page.getByText(`Skipped ${symbol}`)).toBeVisible();
  expect(await user.callApi('GET', `/signals/${id}`)).toMatchObject({
    state: 'skipped',
    orderStatus: null,
  });
});

test('acceptance 6: a signal opened after 6 minutes is expired and has no Approve', async ({
  page,
  app,
  user,
  control,
}) => {
  const { id } = await user.waitForProposal();
  await control.advanceClock('six_minutes');

  await app.launchAs(user, `/signals/${id}`);

  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await expect(app.getButton('Approve')).toBeHidden();
});

test('acceptance 10: offline, Signals shows the banner and blocks swipes', async ({
  page,
  context,
  app,
  user,
}) => {
  const { id, symbol } = await user.waitForProposal();
  await app.launchAs(user, '/signals');
  await expect(app.getButton('Approve')).toBeEnabled();
  const card = page.getByTestId('signal-card');

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toContainText('Offline');
  await app.swipeCard(card, 'right', { isEnabled: false });
  await app.swipeCard(card, 'left', { isEnabled: false });

  await expect(app.getButton('Approve')).toBeDisabled();
  await expect(app.getButton('Skip')).toBeDisabled();
  await context.setOffline(false);
  await expect(app.getButton('Approve')).toBeEnabled();
  await expect(card).toContainText(symbol);
  await expect(page.getByTestId('decision-failure')).toBeHidden();
  expect((await user.callApi('GET', `/signals/${id}`)).state).toBe('pending');
});

test('acceptance 14: the stepper only reduces the order, and open risk follows it', async ({
  page,
  app,
  user,
  control,
}) => {
  const { id, qty, entryPrice, stopPrice } = await user.waitForProposal();
  const formatRisk = (shareCount: number) =>
    `$${((entryPrice - stopPrice) * shareCount).toFixed(2)}`;
  await app.launchAs(user, `/signals/${id}`);
  await expect(page.getByTestId('open-risk')).toContainText(formatRisk(qty));
  await expect(app.getButton('Increase shares')).toBeDisabled();

  await app.tapButton('Decrease shares');
  await expect(page.getByTestId('open-risk')).toContainText(formatRisk(qty - 1));
  await app.tapButton('Approve');

  await expect(page.getByTestId('signal-status')).toContainText('Order sent');
  await control.fillOrders();
  await expect(app.getButton('View position')).toBeVisible();
  expect((await user.callApi('GET', '/positions')).positions[0].qty).toBe(qty - 1);
});

test('acceptance 17: Check again makes a new proposal and leaves the expired one', async ({
  page,
  app,
  user,
  control,
}) => {
  const { id, symbol } = await user.waitForProposal();
  await control.advanceClock('six_minutes');
  await app.launchAs(user, '/signals');

  await page.getByTestId('expired-signals').getByText(symbol, { exact: true }).click();
  await app.tapButton('Check again');

  await expect(app.getButton('Approve')).toBeEnabled();
  expect((await user.waitForProposal(symbol)).sourceSignalId).toBe(id);
  expect((await user.callApi('GET', `/signals/${id}`)).state).toBe('expired');
});

test('acceptance 18: the empty screen gives the last scan, the symbol count and the reason', async ({
  page,
  app,
  user,
  control,
}) => {
  await control.scriptBreakout();
  await user.waitForProposal(await control.scriptBreakout());
  await control.advanceClock('six_minutes');
  await control.advanceClock('one_minute');

  await app.launchAs(user, '/signals');

  await expect(page.getByText('No proposals right now.')).toBeVisible();
  await expect(
    page.getByText('The engine checks every minute while the market is open.'),
  ).toBeVisible();
  await expect(page.getByText(/^Last scan 10:\d\d\sAM · [1-9]\d+ symbols checked$/)).toBeVisible();
  await expect(page.getByTestId('empty-reason')).toContainText('today’s 3 free proposals');
});

test('a drag that starts vertically decides nothing', async ({ page, app, user }) => {
  const { id } = await user.waitForProposal();
  await app.launchAs(user, '/signals');
  await expect(page.getByTestId('signal-card')).toHaveCSS('touch-action', 'none');

  await page.mouse.move(60, 220);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.move(360, 300, { steps: 8 });
  await page.mouse.up();

  await app.tapButton('Why?');
  expect((await user.callApi('GET', `/signals/${id}`)).state).toBe('pending');
});

test('a tap on the card opens Signal Detail', async ({ page, app, user }) => {
  const { symbol, qty } = await user.waitForProposal();
  await app.launchAs(user, '/signals');

  await page.getByTestId('signal-summary').click();

  await expect(page.getByTestId('signal-detail')).toContainText(`Buy ${qty} ${symbol}`);
});

test('a price move above 1% withdraws the proposal at approval', async ({
  page,
  app,
  user,
  control,
}) => {
  const { id, symbol } = await user.waitForProposal();
  await app.launchAs(user, `/signals/${id}`);
  await control.movePrice(symbol, 2);

  await app.tapButton('Approve');

  await expect(page.getByTestId('signal-status')).toContainText('Price moved; proposal withdrawn.');
});

test('a live swipe buys only after the confirm sheet', async ({ page, app, user }) => {
  await user.connectBrokerage('live');
  const { id, symbol, qty } = await user.waitForProposal();
  await app.launchAs(user, '/signals');

  await app.swipeCard(page.getByTestId('signal-card'), 'right');
  await expect(page.getByText('LIVE · REAL MONEY')).toBeVisible();
  expect((await user.callApi('GET', `/signals/${id}`)).state).toBe('pending');
  await app.tapButton(`Buy ${qty} ${symbol}`);

  await expect(page.getByTestId('orders-in-flight')).toContainText('Waiting for the fill');
});
