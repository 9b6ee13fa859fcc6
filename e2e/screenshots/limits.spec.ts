import { expect, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/responses';

test('limits', async ({ page, context, app, user, captureScreen }) => {
  await user.connectBrokerage();
  await user.openPosition();
  await app.launchAs(user, '/limits');
  await expect(page.getByText('1 of 8 open')).toBeVisible();
  await captureScreen('limits');

  await page.getByRole('button', { name: /All market hours/ }).click();
  await page.getByRole('radio', { name: 'Middle' }).click();
  await captureScreen('limits-schedule-sheet');
  await app.tapButton('Save');

  await page.getByRole('button', { name: /Mute a symbol/ }).click();
  await captureScreen('limits-mute-sheet');
  await app.fillField('Symbol or company', 'nvidia');
  await page.getByRole('button', { name: /^NVDA/ }).click();
  await page.getByRole('button', { name: /Mute a symbol/ }).scrollIntoViewIfNeeded();
  await captureScreen('limits-schedule-and-muted');

  await page.getByRole('switch', { name: 'Pause proposals' }).click();
  await expect(page.getByTestId('limit-block')).toContainText('You have paused');
  await captureScreen('limits-paused');

  await context.setOffline(true);
  await page.getByTestId('limits-screen').getByText('Offline').scrollIntoViewIfNeeded();
  await captureScreen('limits-offline');
});

test('limits loading and error', ({ page, app, user }) =>
  captureLoadingAndError(page, '/limits', 'limits', () => app.launchAs(user, '/limits')));
