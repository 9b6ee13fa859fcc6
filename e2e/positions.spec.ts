import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{ position: { id: string; symbol: string; stopPrice: string } }>({
  position: async ({ user }, provide) => {
    await user.connectBrokerage();
    await provide(await user.openPosition());
  },
});

test('a price move reaches the row without a refresh', async ({
  page,
  app,
  user,
  control,
  position,
}) => {
  await app.launchAs(user, '/positions');
  await expect(page.getByText('Your position has a working stop')).toBeVisible();

  await control.movePrice(position.symbol, 3);

  await expect(page.getByTestId(`position-${position.symbol}`)).toContainText(/\+\$\d{2,}/);
});

test('scrubbing the chart shows the time under the finger until release', async ({
  page,
  app,
  user,
  position,
}) => {
  await app.launchAs(user, `/positions/${position.id}`);
  const chart = page.getByTestId('position-detail').getByTestId('price-chart');

  await chart.hover({ position: { x: 200, y: 100 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 40, y: 100 } });

  await expect(page.getByTestId('position-price')).toContainText(/9:3\d\sAM/);
  await page.mouse.up();
  await expect(page.getByTestId('position-price')).toContainText('since entry');
});

test('a raised stop is confirmed by the brokerage', async ({ page, app, user, position }) => {
  const newStopPrice = (Number(position.stopPrice) + 0.1).toFixed(2);
  await app.launchAs(user, `/positions/${position.id}`);

  await app.tapButton('Raise stop');
  await app.fillField('New stop price', newStopPrice);
  await app.tapButton('Raise stop');

  await expect(page.getByText(/^Raised from/)).toBeVisible();
  await expect(page.getByText(`Stop $${newStopPrice}`)).toBeVisible();
});

test('Trader Pro can turn the protective exit off', async ({
  page,
  app,
  user,
  control,
  position,
}) => {
  await control.grantPlan(user.email, 'traderPro');
  await user.callApi('PATCH', `/positions/${position.id}`, { protectiveExitOn: true });
  await app.launchAs(user, `/positions/${position.id}`);

  await page.getByRole('switch', { name: 'Protective exit', checked: true }).click();

  await expect
    .poll(() => user.callApi('GET', `/positions/${position.id}`))
    .toMatchObject({ protectiveExitOn: false });
});

test('Close Position sells the shares', async ({ page, app, user, control, position }) => {
  await app.launchAs(user, `/positions/${position.id}`);

  await app.tapButton('Close Position');
  await app.tapButton('Sell now');

  // The sale can be filled only once reconciliation has cancelled the stop and sent it.
  await expect(async () => {
    await control.fillOrders();
    await expect(page.getByTestId('exit-reason')).toContainText('Closed by you', {
      timeout: 1_000,
    });
  }).toPass();
});

test('a sale requested after hours waits for the open and can be cancelled', async ({
  page,
  app,
  user,
  control,
  position,
}) => {
  await control.advanceClock('close');
  await app.launchAs(user, `/positions/${position.id}`);

  await app.tapButton('Close Position');
  await app.tapButton('Sell at the open');
  await expect(page.getByText('Sells at the next open')).toBeVisible();
  await app.tapButton('Cancel sale');

  await expect(app.getButton('Close Position')).toBeVisible();
  expect(await user.callApi('GET', `/positions/${position.id}`)).toMatchObject({
    closeRequestedAt: null,
    protection: 'protected',
  });
});

test('Stop managing hands the shares over without selling', async ({
  page,
  app,
  user,
  position,
}) => {
  await app.launchAs(user, `/positions/${position.id}`);

  await page.getByRole('button', { name: 'Stop managing' }).click();
  await app.tapButton('Stop managing');

  await expect(page.getByText('No longer managed')).toBeVisible();
  expect((await user.callApi('GET', `/positions/${position.id}`)).soldQty).toBe(0);
});

test('a position is read-only after a disconnect', async ({ page, app, user, position }) => {
  await user.callApi('DELETE', '/broker?mode=paper');

  await app.launchAs(user, `/positions/${position.id}`);

  await expect(page.getByTestId('protection-notice')).toContainText('Brokerage not connected');
  await expect(app.getButton('Close Position')).toBeHidden();
});

test('paper positions stay reachable in live mode', async ({ page, app, user, position }) => {
  await user.connectBrokerage('live');
  await app.launchAs(user, '/positions');

  await page.getByText('1 paper position open').click();

  await expect(page.getByTestId(`position-${position.symbol}`)).toBeVisible();
});
