import type { Page } from '@playwright/test';

import { apiUrl } from './environment';

/** Replaces fields of an API response, for a screenshot of a state that takes weeks to reach. */
export async function replaceResponse(page: Page, path: string, fields: object) {
  await page.route(apiUrl + path, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
