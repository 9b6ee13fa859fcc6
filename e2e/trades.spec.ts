import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

test.beforeEach(({ user }) => user.connectBrokerage());

test('the Fills filter lists the order and its fill', async ({ page, app, user }) => {
  await user.openPosition();
  await app.launchAs(user, '/trades');

  await page.getByRole('radio', { name: 'Fills' }).click();

  await expect(page.getByTestId('event-row')).toHaveText([/Bought.*Filled/, /Buy.*Submitted/]);
});

test('a fill shows the reasoning of its proposal', async ({ page, app, user }) => {
  const { reasoning } = await user.waitForProposal();
  await user.openPosition();
  await app.launchAs(user, '/trades');

  await page.getByTestId('event-row').filter({ hasText: 'Bought' }).click();

  await expect(page.getByText(reasoning)).toBeVisible();
});

test('a problem report is mailed to the operator', async ({ page, app, user, control }) => {
  const message = `The price looks wrong to ${user.displayName}.`;
  await app.launchAs(user, '/trades');
  await page.getByTestId('event-row').first().click();

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await app.fillField('What went wrong?', message);
  await app.tapButton('Send report');

  await expect
    .poll(async () => (await control.listMail('operator@example.com'))[0]?.text)
    .toContain(message);
});

test('Trader Pro exports the history as CSV', async ({ page, app, user, control }) => {
  await control.grantPlan(user.email, 'traderPro');
  const { symbol, qty } = await user.openPosition();
  await app.launchAs(user, '/trades');
  const downloadPromise = page.waitForEvent('download');

  await app.tapButton('Export history');

  const content = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(content).toContain(`,paper,fill,${symbol},${qty},`);
});
