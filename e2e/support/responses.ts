import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { apiUrl } from './environment';

const OUTAGE_ERROR = {
  code: 'service_unavailable',
  message: 'Sayso is unavailable right now. Try again in a moment.',
};

/** Replaces fields of an API response, for a screenshot of a state that is slow to reach. */
export async function replaceResponse(page: Page, path: string, fields: object, status = 200) {
  await page.route(apiUrl + path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, status, json: { ...(await response.json()), ...fields } });
  });
}

/** Captures the screen that openScreen shows while path has no answer, then while it fails. */
export async function captureLoadingAndError(
  page: Page,
  path: string,
  name: string,
  openScreen: () => Promise<void>,
) {
  await page.route(apiUrl + path, () => {});
  await openScreen();
  await expect(page.getByTestId('skeleton').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await replaceResponse(page, path, OUTAGE_ERROR, 503);
  await page.reload();
  await expect(page.getByText(OUTAGE_ERROR.message)).toBeVisible();
  await captureScreen(page, `${name}-error`);
}
