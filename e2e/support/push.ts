import type { Page } from '@playwright/test';

/** Call before launching the app. */
export async function denyPushPermission(page: Page) {
  await page.addInitScript(() => {
    const settings = { state: { isPermitted: false }, version: 0 };
    localStorage.setItem('mmkv.default\\fake-push', JSON.stringify(settings));
  });
}

/** Launches the app and waits until the server has stored its push token. */
export async function launchRegistered({ app, page, user }, path: string) {
  const registration = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await app.launchAs(user, path);
  await registration;
}
