import { expect, test } from './support/fixtures';

test('a mailed code resets the password and ends the other sessions', async ({
  app,
  control,
  page,
  user,
}) => {
  await app.launchAtSignIn();
  await app.tapButton('Sign in');
  await app.tapButton('Forgot password');
  await app.fillField('Email', user.email.toUpperCase());
  await app.tapButton('Send code');

  await app.fillField('6-digit code', await control.readMailedCode(user.email, /Reset/));
  await app.fillField('New password', 'a brand new password');
  await app.tapButton('Reset password');

  await expect(page.getByText('Connect your brokerage')).toBeVisible();
  await expect(user.callApi('GET', '/me')).rejects.toThrow('401');
});

test('signing out revokes the session', async ({ app, page, user }) => {
  await app.launchAs(user, '/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(user.callApi('GET', '/me')).rejects.toThrow('401');
});

test('a deleted account can no longer sign in', async ({ app, page, user }) => {
  await user.connectBrokerage();
  await user.openPosition();
  await app.launchAs(user, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await app.fillField('Password', user.password);
  await app.tapButton('Delete my account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await app.tapButton('Sign in');
  await app.fillField('Email', user.email);
  await app.fillField('Password', user.password);
  await app.tapButton('Sign in');
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
