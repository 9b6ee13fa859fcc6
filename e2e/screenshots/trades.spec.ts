import { captureViewport, VIEWPORTS } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/responses';

test('empty log', async ({ page, app, user, captureScreen }) => {
  await app.launchAs(user, '/trades');
  await expect(page.getByText('Nothing logged yet.')).toBeVisible();
  await captureScreen('trades-empty');
  await page.getByRole('radio', { name: 'Exits' }).click();
  await expect(app.getButton('Show everything')).toBeVisible();
  await captureScreen('trades-no-match');
  await app.tapButton('Export history');
  await captureScreen('trades-export-locked');
  await app.tapButton('Not now');
  await app.tapButton('Date range');
  await captureScreen('trades-date-range');
});

// The calendar measures its width only once, so it is opened again for each viewport.
test('calendar', async ({ page, app, user }) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await app.launchAs(user, '/trades');
    await app.tapButton('Date range');
    await page.getByText('Choose dates').click();
    await expect(page.getByText('Apply')).toBeVisible();
    await captureViewport(page, 'trades-calendar', viewport);
  }
});

test('loading and error', async ({ page, app, user }) => {
  await captureLoadingAndError(page, '/events*', 'trades', () => app.launchAs(user, '/trades'));
});

test('detail loading and error', async ({ page, app, user }) => {
  const path = '/events/1';
  await captureLoadingAndError(page, path, 'event-detail', () => app.launchAs(user, path));
});

test('a finished trade', async ({ page, context, app, user, control, captureScreen }) => {
  await user.connectBrokerage();
  const { symbol } = await user.openPosition();
  await control.advanceClock('next_open');
  const skippedSignal = await user.waitForProposal(await control.scriptBreakout());
  await user.callApi('POST', `/signals/${skippedSignal.id}/skip`);
  await control.fireStop(symbol);
  await app.launchAs(user, '/trades');
  const exitRow = page.getByTestId('event-row').filter({ hasText: 'Sold' });
  await expect(exitRow).toBeVisible();
  await captureScreen('trades');

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen('trades-offline');
  await context.setOffline(false);

  await app.tapButton('Date range');
  await page.getByText('Last 7 days').click();
  await expect(exitRow).toBeVisible();
  await captureScreen('trades-filtered');

  await exitRow.click();
  await expect(page.getByTestId('event-timeline')).toBeVisible();
  await captureScreen('event-detail');
  await page.getByText('Report a problem').scrollIntoViewIfNeeded();
  await captureScreen('event-detail-reasoning');
  await page.getByText('Report a problem').click();
  await app.fillField('What went wrong?', 'My brokerage shows a different sale price.');
  await captureScreen('event-detail-report');
  await app.tapButton('Close');
  await expect(app.getButton('Keep writing')).toBeVisible();
  await captureScreen('event-detail-report-discard');
});
