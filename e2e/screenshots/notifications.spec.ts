import { expect, test } from '../support/fixtures';
import { denyPushPermission, launchRegistered } from '../support/push';

test.use({ showsPushes: true });

test('a proposal push', async ({ app, captureScreen, control, page, user }) => {
  await user.connectBrokerage();
  await launchRegistered({ app, page, user }, '/today');
  await control.scriptBreakout();
  await expect(page.getByTestId('push-banner')).toBeVisible();
  await captureScreen('push-banner');
});

test('denied permission', async ({ app, captureScreen, page, user }) => {
  await user.connectBrokerage();
  await denyPushPermission(page);
  await app.launchAs(user, '/signals');
  await expect(page.getByTestId('signal-card')).toBeVisible();
  await captureScreen('signals-notifications-denied');
});

test('a code mail', async ({ captureScreen, control, page, user }) => {
  await user.callApi('POST', '/auth/email-verification');
  await control.readMailedCode(user.email, /Verify/);
  const [mail] = await control.listMail(user.email);
  await page.setContent(mail.html);
  await captureScreen('mail-code');
});
