import { expect, test } from '../support/fixtures';

test('connect a paper account', async ({ app, captureScreen, page, user }) => {
  await app.launchAtSignIn();
  await app.signIn(user);
  await expect(page.getByRole('radio', { name: 'Paper' })).toBeVisible();
  await captureScreen('connect');

  await app.authorizeBrokerage('Connect', 'Deny');
  await expect(page.getByText('Alpaca didn’t grant access')).toBeVisible();
  await captureScreen('connect-denied');

  await app.authorizeBrokerage('Connect');
  await expect(page.getByText('Brokerage connected')).toBeVisible();
  await captureScreen('connect-done');
});

test('connect a live account', async ({ app, captureScreen, control, page, user }) => {
  await app.launchAs(user, '/connect?mode=live');
  await expect(app.getButton('See plans')).toBeVisible();
  await captureScreen('connect-live-needs-plan');

  await control.grantPlan(user.email, 'trader');
  await page.reload();
  await expect(app.getButton('Verify email')).toBeVisible();
  await captureScreen('connect-live-needs-email');

  await control.verifyEmail(user.email);
  await page.reload();
  await app.tapButton('Connect');
  await captureScreen('connect-live-confirmation');
});
