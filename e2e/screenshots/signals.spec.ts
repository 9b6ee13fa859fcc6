import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, replaceResponse } from '../support/responses';

test('sample account', async ({ page, app, user, control, captureScreen }) => {
  await app.launchAs(user, '/signals');
  await expect(page.getByText('No proposals right now.')).toBeVisible();
  await captureScreen('signals-no-brokerage');
  await user.waitForProposal(await control.scriptBreakout());
  await page.reload();
  await expect(page.getByTestId('signal-card')).toBeVisible();
  await captureScreen('signals-sample');
});

test('loading and error', ({ page, app, user }) =>
  captureLoadingAndError(page, '/signals', 'signals', () => app.launchAs(user, '/signals')));

test('live confirmation', async ({ app, user, captureScreen }) => {
  await user.connectBrokerage('live');
  await app.launchAs(user, '/signals');
  await app.tapButton('Approve');
  await captureScreen('signals-live-confirmation');
});

test.describe('paper account', () => {
  test.beforeEach(({ user }) => user.connectBrokerage());

  test('card stack', async ({ page, context, app, user, control, captureScreen }) => {
    await control.scriptBreakout();
    await user.waitForProposal(await control.scriptBreakout());
    await app.launchAs(user, '/signals');
    await expect(page.getByTestId('signal-card')).toHaveCSS('touch-action', 'none');
    await captureScreen('signals-card');

    await page.mouse.move(190, 220);
    await page.mouse.down();
    await page.mouse.move(345, 220, { steps: 12 });
    await captureScreen('signals-swipe-approve');
    await page.mouse.move(40, 220, { steps: 12 });
    await captureScreen('signals-swipe-skip');
    await page.mouse.move(190, 220, { steps: 12 });
    await page.mouse.up();

    await context.setOffline(true);
    await expect(page.getByTestId('offline-banner')).toBeVisible();
    await captureScreen('signals-offline');
    await context.setOffline(false);

    await app.tapButton('Why?');
    await page.getByText(/Values near 50%/).scrollIntoViewIfNeeded();
    await captureScreen('signals-why');
  });

  test('detail, from proposal to fill', async ({ page, app, user, control, captureScreen }) => {
    const { id } = await user.waitForProposal();
    await app.launchAs(user, `/signals/${id}`);
    await expect(page.getByTestId('open-risk')).toBeVisible();
    await captureScreen('signal-detail');
    await page.getByRole('radio', { name: '50%' }).click();
    await captureScreen('signal-detail-reduced');
    await page.getByText(/Not financial advice/).scrollIntoViewIfNeeded();
    await captureScreen('signal-detail-reasoning');
    await app.tapButton('Approve');
    await expect(page.getByTestId('signal-status')).toContainText('Order sent');
    await captureScreen('signal-detail-sent');
    await control.fillOrders();
    await expect(app.getButton('View position')).toBeVisible();
    await captureScreen('signal-detail-filled');
  });

  test('detail loading and error', async ({ page, app, user }) => {
    const { id } = await user.waitForProposal();
    // A pending signal would be shown from the feed, without its own request.
    await user.callApi('POST', `/signals/${id}/skip`);
    const path = `/signals/${id}`;
    await captureLoadingAndError(page, path, 'signal-detail', () => app.launchAs(user, path));
  });

  test('detail offline and skipped', async ({ page, context, app, user, captureScreen }) => {
    const { id } = await user.waitForProposal();
    await app.launchAs(user, `/signals/${id}`);
    await expect(app.getButton('Approve')).toBeEnabled();
    await context.setOffline(true);
    await expect(page.getByTestId('signal-detail').getByTestId('offline-banner')).toBeVisible();
    await captureScreen('signal-detail-offline');
    await context.setOffline(false);

    await app.tapButton('Skip');
    await expect(page.getByTestId('signal-status')).toContainText('Skipped');
    await captureScreen('signal-detail-skipped');
  });

  test('paused proposals', async ({ app, user, captureScreen }) => {
    const { id } = await user.waitForProposal();
    await user.callApi('POST', `/signals/${id}/skip`);
    await user.callApi('PATCH', '/limits', { isPaused: true });
    await app.launchAs(user, '/signals');
    await expect(app.getButton('Review limits')).toBeVisible();
    await captureScreen('signals-paused');
  });

  test('rejected order', async ({ page, app, user, control, captureScreen }) => {
    const { id } = await user.waitForProposal();
    await control.rejectNextOrder();
    await user.callApi('POST', `/signals/${id}/approve`, {});
    await app.launchAs(user, `/signals/${id}`);
    await expect(page.getByTestId('signal-status')).toContainText('Rejected');
    await captureScreen('signal-detail-rejected');
  });

  test('withdrawn proposal', async ({ page, app, user, control, captureScreen }) => {
    const { symbol } = await user.waitForProposal();
    await app.launchAs(user, '/signals');
    await control.movePrice(symbol, 2);
    await app.tapButton('Approve');
    await expect(page.getByTestId('toast')).toContainText('Price moved');
    await captureScreen('signals-withdrawn');
  });

  test('unknown outcome', async ({ page, app, user, captureScreen }) => {
    const signal = await user.waitForProposal();
    // Reconciliation resolves a real unknown outcome too quickly for a screenshot.
    await replaceResponse(page, '/signals', {
      signals: [{ ...signal, state: 'approved', orderStatus: 'pending_submit' }],
    });
    await app.launchAs(user, '/signals');
    await expect(page.getByText('Checking with your brokerage')).toBeVisible();
    await captureScreen('signals-checking');
  });

  test('daily limit and expiry', async ({ page, app, user, control, captureScreen }) => {
    const { id } = await user.waitForProposal();
    await control.advanceClock('six_minutes');
    await control.advanceClock('one_minute');
    await app.launchAs(user, '/signals');
    await expect(page.getByTestId('expired-signals')).toBeVisible();
    await captureScreen('signals-empty');
    await page.goto(`/signals/${id}`);
    await expect(app.getButton('Check again')).toBeVisible();
    await captureScreen('signal-detail-expired');

    await control.scriptBreakout();
    await user.waitForProposal(await control.scriptBreakout());
    await control.advanceClock('six_minutes');
    await control.advanceClock('one_minute');
    await page.goto('/signals');
    await expect(app.getButton('See plans')).toBeVisible();
    await captureScreen('signals-daily-limit');
  });

  test('market closed', async ({ page, app, user, control, captureScreen }) => {
    await control.advanceClock('close');
    await app.launchAs(user, '/signals');
    await expect(page.getByText('Market closed.')).toBeVisible();
    await captureScreen('signals-market-closed');
  });

  test('brokerage outage', async ({ page, app, user, control, captureScreen }) => {
    await app.launchAs(user, '/signals');
    await expect(app.getButton('Approve')).toBeEnabled();
    await control.setBrokerOutage(true);
    await app.tapButton('Approve');
    await expect(page.getByTestId('offline-banner')).toBeVisible();
    await expect(page.getByTestId('toast')).toBeHidden();
    await captureScreen('signals-brokerage-outage');
  });

  test('refused approval', async ({ page, app, user, control, captureScreen }) => {
    const symbol = await control.scriptBreakout();
    await user.openPosition(symbol);
    await user.callApi('PATCH', '/limits', { maxOpenPositions: 1 });
    await app.launchAs(user, '/signals');
    await app.tapButton('Approve');
    await expect(page.getByTestId('decision-failure')).toBeVisible();
    await captureScreen('signals-approval-failed');
  });

  test('expired brokerage token', async ({ page, app, user, control, captureScreen }) => {
    await app.launchAs(user, '/signals');
    await expect(app.getButton('Approve')).toBeEnabled();
    await control.expireBrokerToken();
    await app.tapButton('Approve');
    await expect(page.getByText('Reconnect brokerage', { exact: true })).toBeVisible();
    await expect(page.getByTestId('toast')).toBeHidden();
    await captureScreen('signals-reconnect');
  });
});
