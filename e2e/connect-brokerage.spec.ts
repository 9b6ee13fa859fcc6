import { expect, test } from './support/fixtures';
import { createCredentials } from './support/user';

test('acceptance 2: connecting with no changes shows PAPER and the paper equity on Today', async ({
  app,
  page,
  user,
}) => {
  await app.launchAtSignIn();
  await app.signIn(user);

  await app.authorizeBrokerage('Connect');
  await app.tapButton('Continue');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByText('PAPER', { exact: true })).toBeVisible();
  await expect(page.getByText('$100,000.00', { exact: true })).toBeVisible();
});

test('a new account can skip connecting', async ({ app, page }) => {
  const { displayName, email, password } = createCredentials();
  await app.launchAtSignIn();
  await app.tapButton('Sign in');
  await app.tapButton('Create account');
  await app.fillField('Display name', displayName);
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.tapButton('Create account');

  await app.tapButton('Skip');

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('denying access at the brokerage connects nothing', async ({ app, page, user }) => {
  await app.launchAs(user, '/connect');

  await app.authorizeBrokerage('Connect', 'Deny');

  await expect(page.getByText('Alpaca didn’t grant access')).toBeVisible();
  expect((await user.callApi('GET', '/broker/connections')).connections).toEqual([]);
});
