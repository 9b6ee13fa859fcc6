import { expect, test } from './support/fixtures';

test.use({ showsDevPanel: true });

test('a test login signs in with one tap', async ({ app, page }) => {
  await page.goto('/');
  await app.tapButton('Dev panel');
  await page.getByRole('radio', { name: 'Logins' }).click();

  await page.getByRole('button', { name: 'Plan: traderPro' }).click();

  await expect(page.getByText('Connect your brokerage')).toBeVisible();
});

test('a scripted breakout becomes a proposal', async ({ app, user }) => {
  await app.launchAs(user);
  await app.tapButton('Dev panel');

  await app.tapButton('Script a breakout');

  expect(await user.waitForProposal()).toMatchObject({ isSample: true });
});

test('firing a stop closes the position', async ({ app, page, user }) => {
  await user.connectBrokerage();
  const { symbol } = await user.openPosition();
  await app.launchAs(user);
  await app.tapButton('Dev panel');

  await page.getByRole('group', { name: symbol, exact: true }).getByText('Fire stop').click();

  await expect.poll(async () => (await user.callApi('GET', '/positions')).positions).toEqual([]);
});

test('the inbox shows mail that the server sent', async ({ app, control, page, user }) => {
  await user.callApi('POST', '/auth/email-verification');
  const code = await control.readMailedCode(user.email, /verif/i);
  await app.launchAs(user);
  await app.tapButton('Dev panel');

  await page.getByRole('radio', { name: 'Mail' }).click();

  await expect(page.getByText(code).first()).toBeVisible();
});
