import { expect, test } from './support/fixtures';
import type { User } from './support/user';

async function listPendingSymbols(user: User) {
  const { signals } = await user.callApi('GET', '/signals');
  return signals.filter(({ state }) => state === 'pending').map(({ symbol }) => symbol);
}

test('acceptance 15: the position limit, set in Settings, refuses a pending proposal', async ({
  page,
  app,
  user,
  control,
}) => {
  await user.connectBrokerage();
  await user.openPosition();
  const symbol = await control.scriptBreakout();
  await user.callApi('PATCH', '/limits', { maxOpenPositions: 2 });
  await app.launchAs(user, '/settings');

  await page.getByRole('button', { name: /^Limits/ }).click();
  await app.tapButton('Decrease Open positions');
  await expect(page.getByTestId('limit-block')).toBeVisible();
  await page.goto('/signals');
  await app.swipeCard(page.getByTestId('signal-card'), 'right');

  await expect(page.getByText('You have reached your limit of 1 open position')).toBeVisible();
  expect(await listPendingSymbols(user)).toEqual([symbol]);
});

test('acceptance 15: the pause switch stops proposals but not exits', async ({
  page,
  app,
  user,
  control,
}) => {
  await user.connectBrokerage();
  const { symbol } = await user.openPosition();
  await app.launchAs(user, '/limits');

  await page.getByRole('switch', { name: 'Pause proposals' }).click();
  await expect(page.getByTestId('limit-block')).toContainText('You have paused proposals');
  await control.scriptBreakout();
  await control.fireStop(symbol);

  expect(await listPendingSymbols(user)).toEqual([]);
  await expect.poll(async () => (await user.callApi('GET', '/positions')).positions).toEqual([]);
});

test('acceptance 15: the daily loss pauses proposals until the next trading day', async ({
  page,
  app,
  user,
  control,
}) => {
  await user.connectBrokerage();
  const { symbol } = await user.openPosition();
  await app.launchAs(user, '/signals');

  await control.movePrice(symbol, -30);
  await control.fillOrders();

  await expect(page.getByTestId('empty-reason')).toContainText('reached your daily limit');
  await control.scriptBreakout();
  expect(await listPendingSymbols(user)).toEqual([]);
  await control.advanceClock('next_open');
  const nextDaySymbol = await control.scriptBreakout();
  expect(await listPendingSymbols(user)).toEqual([nextDaySymbol]);
});

test.describe('on a phone in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('acceptance 16: outside the schedule nothing is proposed and no quota is spent', async ({
    page,
    app,
    user,
    control,
  }) => {
    await app.launchAs(user, '/limits');

    await page.getByRole('button', { name: /All market hours/ }).click();
    await page.getByRole('radio', { name: 'Late' }).click();
    await app.tapButton('Save');
    await expect(page.getByTestId('limit-block')).toContainText('outside the hours you chose');
    await control.scriptBreakout();

    await expect(page.getByText('Berlin time')).toBeVisible();
    expect(await user.callApi('GET', '/signals')).toMatchObject({
      signals: [],
      quota: { usedCount: 0 },
    });
  });

  test('acceptance 16: inside the schedule a proposal arrives', async ({
    page,
    app,
    user,
    control,
  }) => {
    await app.launchAs(user, '/limits');

    await page.getByRole('button', { name: /All market hours/ }).click();
    await page.getByRole('radio', { name: 'Early' }).click();
    await app.tapButton('Save');
    await expect
      .poll(() => user.callApi('GET', '/limits'))
      .toMatchObject({ limits: { schedule: { timeZone: 'Europe/Berlin' } } });
    const symbol = await control.scriptBreakout();

    expect(await listPendingSymbols(user)).toEqual([symbol]);
  });
});

test('acceptance 16: a muted symbol is not proposed', async ({ page, app, user, control }) => {
  const symbol = await control.scriptBreakout();
  await app.launchAs(user, '/limits');

  await page.getByRole('button', { name: /Mute a symbol/ }).click();
  await app.fillField('Symbol or company', symbol.toLowerCase());
  await page.getByRole('button', { name: new RegExp(`^${symbol} `) }).click();
  await expect
    .poll(() => user.callApi('GET', '/limits'))
    .toMatchObject({ limits: { mutedSymbols: [symbol] } });
  // Connecting offers the last five minutes' candidates again, and one new one.
  await user.connectBrokerage();
  await user.waitForProposal();

  expect(await listPendingSymbols(user)).not.toContain(symbol);
});
