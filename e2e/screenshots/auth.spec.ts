import { expect, test } from '../support/fixtures';

test('sign-in', async ({ app, captureScreen, page, user }) => {
  await app.launchAtSignIn();
  await captureScreen('auth-sign-in');
  await app.tapButton('Sign in');
  await captureScreen('auth-sign-in-sheet');

  await app.fillField('Email', user.email);
  await app.fillField('Password', 'not the password');
  await app.tapButton('Sign in');
  await expect(page.getByText('Sign-in failed, try again.')).toBeVisible();
  await captureScreen('auth-sign-in-failed');

  await app.tapButton('Create account');
  await captureScreen('auth-sign-up');
  await app.tapButton('Create account');
  await captureScreen('auth-sign-up-invalid');

  await app.tapButton('Back to sign in');
  await app.tapButton('Forgot password');
  await captureScreen('auth-reset-request');
  await app.tapButton('Send code');
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await captureScreen('auth-reset-password');
});

test('verify email', async ({ app, captureScreen, control, page, user }) => {
  await app.launchAs(user, '/verify-email');
  await expect(app.getButton('Send code')).toBeVisible();
  await captureScreen('verify-email');

  await app.tapButton('Send code');
  await app.fillField('6-digit code', await control.readMailedCode(user.email, /verif/i));
  await captureScreen('verify-email-code');

  await app.tapButton('Verify');
  await expect(page.getByText('Email verified')).toBeVisible();
  await captureScreen('verify-email-done');
});

test('expired session', async ({ app, captureScreen, page, user }) => {
  await user.callApi('POST', '/auth/signout');
  await app.launchAs(user);
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await captureScreen('auth-session-expired');
});
