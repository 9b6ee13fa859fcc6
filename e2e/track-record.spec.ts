import { expect, test } from './support/fixtures';

const HOLDING_DAY_COUNT = 5;

test.beforeEach(({ user }) => user.connectBrokerage());

test('acceptance 13: a stopped trade appears as a realised paper loss', async ({
  page,
  app,
  user,
  control,
}) => {
  const { symbol } = await user.openPosition();
  await control.fireStop(symbol);
  await app.launchAs(user, '/today');

  await page.getByRole('button', { name: /Track record/ }).click();

  const card = page.getByTestId('realized-paper');
  await expect(card).toContainText(/PAPER−\$[\d,]+\.\d\d1 closed trade/);
  await expect(card).toContainText('Win rate0%0 of 1');
});

test('acceptance 13: approved, skipped and expired proposals are followed to their outcome', async ({
  page,
  app,
  user,
  control,
}) => {
  await user.openPosition();
  const skippedSignal = await user.waitForProposal(await control.scriptBreakout());
  await user.callApi('POST', `/signals/${skippedSignal.id}/skip`);
  await control.scriptBreakout();

  for (let dayIndex = 0; dayIndex < HOLDING_DAY_COUNT; dayIndex++) {
    await control.advanceClock('next_open');
  }
  const listSampleSizes = async () =>
    (await user.callApi('GET', '/track-record')).decisions.map(({ record }) => record.sampleSize);
  await expect.poll(listSampleSizes, { timeout: 60_000 }).toEqual([1, 1, 1]);
  await app.launchAs(user, '/track-record');

  for (const decision of ['approved', 'skipped', 'expired']) {
    await expect(page.getByTestId(`decision-${decision}`)).toContainText(/[01] of 1 ended ahead/);
  }
  await expect(page.getByText('HYPOTHETICAL', { exact: true })).toBeVisible();
});

test('acceptance 13: a proposal leads to the record of its setup', async ({ page, app, user }) => {
  const { id, setup, setupName } = await user.waitForProposal();
  await app.launchAs(user, `/signals/${id}`);

  await page.getByRole('button', { name: /Track record of this setup/ }).click();

  await expect(page.getByTestId(`setup-${setup}`)).toContainText(`THIS PROPOSAL${setupName}`);
  await expect(page.getByTestId('calibration')).toBeVisible();
});
