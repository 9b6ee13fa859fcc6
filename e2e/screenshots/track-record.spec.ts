import { createEmptyTrackRecord, createTrackRecord } from '../../test/factories/track-record';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, replaceResponse } from '../support/responses';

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
  await expect(page.getByTestId('track-record-screen').getByText('Offline')).toBeVisible();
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

test('track record loading and error', ({ page, app, user }) =>
  captureLoadingAndError(page, '/track-record', 'track-record', () =>
    app.launchAs(user, '/track-record'),
  ));
