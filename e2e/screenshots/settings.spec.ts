import type { Page } from '@playwright/test';

import { denyPushPermission } from '../support/push';
import { apiUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';

const tapRow = (page: Page, name: string) => page.getByRole('button', { name }).click();

const scrollToSection = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

test('loading and error', async ({ app, captureScreen, page, user }) => {
  await page.route(`${apiUrl}/me`, () => {});
  await app.launchAs(user, '/settings');
  await expect(page.getByTestId('skeleton').last()).toBeVisible();
  await captureScreen('settings-loading');

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('settings-error');
});

test('a new user', async ({ app, captureScreen, context, page, user }) => {
  await denyPushPermission(page);
  await app.launchAs(user, '/settings');
  await expect(page.getByText('Not connected', { exact: true })).toBeVisible();
  await captureScreen('settings-new-user');

  await tapRow(page, user.displayName);
  await captureScreen('settings-display-name');
  await app.tapButton('Close');
  await expect(app.getButton('Save')).toBeHidden();

  await scrollToSection(page, 'Notifications');
  await captureScreen('settings-notifications-denied');

  await context.setOffline(true);
  await tapRow(page, 'Sign out');
  await app.tapButton('Sign out');
  await expect(app.getButton('Sign out anyway')).toBeVisible();
  await captureScreen('settings-sign-out-offline');
});

test('a subscriber with both accounts', async ({ app, captureScreen, control, page, user }) => {
  await user.connectBrokerage('live');
  await user.connectBrokerage();
  await user.openPosition();
  await control.grantPlan(user.email, 'traderPro');
  await app.launchAs(user, '/settings');
  await expect(page.getByText('Trader Pro', { exact: true })).toBeVisible();
  await captureScreen('settings');

  await tapRow(page, 'Switch to Live');
  await captureScreen('settings-switch-to-live');
  await app.tapButton('Cancel');

  await tapRow(page, 'Disconnect Paper');
  await captureScreen('settings-disconnect');
  await app.tapButton('Disconnect');
  await expect(app.getButton('Done')).toBeVisible();
  await captureScreen('settings-disconnected');
  await app.tapButton('Done');

  await scrollToSection(page, 'Account');
  await captureScreen('settings-account');
  await tapRow(page, 'Delete account');
  await captureScreen('settings-delete-account');
});

test('live mode', async ({ app, captureScreen, context, page, user }) => {
  await user.connectBrokerage('live');
  await app.launchAs(user, '/settings');
  await tapRow(page, 'Switch to Paper');
  await captureScreen('settings-switch-to-paper');
  await app.tapButton('Cancel');

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner').last()).toBeVisible();
  await captureScreen('settings-offline');
});

test('expired brokerage access', async ({ app, captureScreen, control, page, user }) => {
  await user.connectBrokerage();
  await user.openPosition();
  await control.expireBrokerToken();
  await app.launchAs(user, '/settings');
  await expect(page.getByText('Access expired. Tap to reconnect.')).toBeVisible();
  await captureScreen('settings-reconnect');
});

test('legal pages', async ({ captureScreen, page }) => {
  for (const name of ['terms', 'privacy', 'account-deletion']) {
    await page.goto(`${apiUrl}/legal/${name}`);
    await captureScreen(`legal-${name}`);
  }
});
