import { expect, test } from './support/fixtures';

test('a wrong password is reported in the sheet', async ({ app, page, user }) => {
  await app.launchAtSignIn();

  await app.signIn({ email: user.email, password: 'not the password' });

  await expect(page.getByText('Sign-in failed, try again.')).toBeVisible();
});

test('a session survives a relaunch', async ({ app, page, user }) => {
  await user.connectBrokerage();
  await app.launchAtSignIn();
  await app.signIn(user);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a session revoked elsewhere returns the open app to Sign-in', async ({ app, page, user }) => {
  await app.launchAs(user);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await user.callApi('POST', '/auth/signout');

  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('the mailed code verifies the email address', async ({ app, control, page, user }) => {
  await app.launchAs(user, '/verify-email');
  await app.tapButton('Send code');

  await app.fillField('6-digit code', await control.readMailedCode(user.email, /verif/i));
  await app.tapButton('Verify');

  await expect(page.getByText('Email verified')).toBeVisible();
});
