import { createEmptyTrackRecord, createTrackRecord } from '../../test/factories/track-record';
import { apiUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { replaceResponse } from '../support/replace-response';

test('track record with history', async ({ page, context, app, user, captureScreen }) => {
  await replaceResponse(page, '/track-record', createTrackRecord());
  await app.launchAs(user, '/track-record?setup=opening_volume');
  await expect(page.getByText('THIS PROPOSAL')).toBeVisible();
  await captureScreen('track-record-setups');
  await page.getByTestId('calibration').evaluate((card) => card.scrollIntoView());
  await captureScreen('track-record-calibration');
  await page.getByRole('radio', { name: 'Your results' }).click();
  await captureScreen('track-record-results');
  await context.setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await captureScreen('track-record-offline');
});

test('track record without history', async ({ page, app, user, captureScreen }) => {
  // Candidates of earlier tests remain in the engine's record.
  const { setups, calibration } = createEmptyTrackRecord();
  await replaceResponse(page, '/track-record', { setups, calibration });
  await app.launchAs(user, '/track-record');
  await expect(page.getByText('No results yet')).toBeVisible();
  await captureScreen('track-record-empty');
  await app.tapButton('See the engine’s record');
  await captureScreen('track-record-short-history');
});

test('track record loading and error', async ({ page, app, user, captureScreen }) => {
  await page.route(`${apiUrl}/track-record`, () => {});
  await app.launchAs(user, '/track-record');
  await expect(page.getByTestId('track-record-screen').getByTestId('skeleton')).toBeVisible();
  await captureScreen('track-record-loading');
  await expect(app.getButton('Retry')).toBeVisible({ timeout: 30_000 });
  await captureScreen('track-record-error');
});
