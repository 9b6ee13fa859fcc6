import { formatMoney } from '../src/lib/format-number';
import { denyPushPermission, launchRegistered } from './support/push';
import { expect, test } from './support/fixtures';

test.use({ showsPushes: true });

test('acceptance 3: a proposal arrives as a push that opens Signal Detail', async ({
  app,
  control,
  page,
  user,
}) => {
  await user.connectBrokerage();
  await launchRegistered({ app, page, user }, '/today');

  const signal = await user.waitForProposal(await control.scriptBreakout());

  const figures = [
    `Buy ${signal.qty} ${signal.symbol}`,
    formatMoney(signal.entryPrice),
    formatMoney(signal.stopPrice),
  ];
  const banner = page.getByTestId('push-banner');
  for (const text of [...figures, signal.reasoning.slice(0, 30)])
    await expect(banner).toContainText(text);
  await banner.click();
  for (const text of [...figures, signal.reasoning]) {
    await expect(page.getByTestId('signal-detail')).toContainText(text);
  }
});

test('acceptance 8: a filled stop closes the position, logs an exit and sends a push', async ({
  app,
  control,
  page,
  user,
}) => {
  await user.connectBrokerage();
  const { symbol, qty } = await user.openPosition();
  await launchRegistered({ app, page, user }, '/positions');
  await expect(page.getByTestId(`position-${symbol}`)).toBeVisible();

  await control.fireStop(symbol);

  await expect(page.getByTestId(`position-${symbol}`)).toHaveCount(0);
  await page
    .getByTestId('push-banner')
    .filter({ hasText: `Sold ${qty} ${symbol}` })
    .click();
  await expect(page.getByTestId('exit-reason')).toContainText('Stop triggered');
  await app.tapButton('Back');
  await app.openTab('Trades');
  const exitRow = page.getByTestId('event-row').filter({ hasText: `Sold ${qty} ${symbol}` });
  await expect(exitRow).toContainText('Stop triggered');
});

test('Signals explains denied notifications until they are turned on', async ({
  app,
  page,
  user,
}) => {
  await denyPushPermission(page);
  await app.launchAs(user, '/signals');
  const explanation = page.getByText('proposals will appear only in the app');
  await expect(explanation).toBeVisible();

  await app.tapButton('Turn on');

  await expect(explanation).toBeHidden();
});
