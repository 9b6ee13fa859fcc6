import { setTimeout } from 'node:timers/promises';

import { apiUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { launchRegistered } from './support/push';

test('acceptance 9: after Disconnect the status is not connected and Approve is disabled', async ({
  app,
  page,
  user,
}) => {
  await user.connectBrokerage();
  await user.waitForProposal();
  await app.launchAs(user);
  await app.tapButton('Settings');

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Disconnect' }).click();
  await app.tapButton('Done');

  await expect(page.getByText('Not connected', { exact: true })).toBeVisible();
  await app.tapButton('Back');
  await app.openTab('Signals');
  await expect(page.getByTestId('signals-screen').getByText('Connect brokerage')).toBeVisible();
  await expect(app.getButton('Approve')).toBeDisabled();
});

test('switching to Paper withdraws the live proposal', async ({ app, page, user }) => {
  await user.connectBrokerage('live');
  const signal = await user.waitForProposal();
  await app.launchAs(user, '/settings');

  await page.getByRole('button', { name: 'Switch to Paper' }).click();
  await app.tapButton('Switch to Paper');

  await expect(page.getByText('Paper mode')).toBeVisible();
  expect((await user.callApi('GET', `/signals/${signal.id}`)).state).toBe('expired');
});

test('a typed display name is saved in its normalised form', async ({ app, page, user }) => {
  await app.launchAs(user, '/settings');

  await page.getByRole('button', { name: user.displayName }).click();
  await app.fillField('Display name', '  Zoe\u0308   Li ');
  await app.tapButton('Save');

  await expect(page.getByRole('button', { name: 'Zoë Li' })).toBeVisible();
});

test('the last of three quick taps decides a switch', async ({ app, page, user }) => {
  await launchRegistered({ app, page, user }, '/settings');
  const proposalsSwitch = page.getByRole('switch', { name: 'Proposals' });
  await expect(proposalsSwitch).toBeChecked();
  const savedValues: boolean[] = [];
  await page.route(`${apiUrl}/me`, async (route) => {
    if (route.request().method() !== 'PATCH') return route.continue();
    await setTimeout(500);
    await route.fulfill({ response: await route.fetch() });
    savedValues.push(route.request().postDataJSON().notificationsOn);
  });

  for (let tapCount = 0; tapCount < 3; tapCount += 1) await proposalsSwitch.tap();

  await expect.poll(() => savedValues).toEqual([false, true, false]);
  await expect(proposalsSwitch).not.toBeChecked();
});
