import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

// The width and the height are the first two fields of a PNG's header chunk.
function readPngSize(png: Buffer) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('acceptance 12: an approval earns 5 XP, and the leaderboard lists name and XP only', async ({
  app,
  page,
  user,
}) => {
  await user.connectBrokerage();
  await user.waitForProposal();
  await app.launchAs(user);
  const seasonCard = page.getByTestId('season-card');
  await expect(seasonCard).toContainText('12 XP');

  await page.getByRole('button', { name: /proposals? waiting/ }).click();
  await app.tapButton('Approve');
  await app.openTab('Today');

  await expect(seasonCard).toContainText('17 XP');
  await seasonCard.click();
  const row = page.getByTestId('leaderboard-row').filter({ hasText: user.displayName });
  await expect(row).toHaveText(`1${user.displayName}17 XP`);
});

test('opening Positions completes its daily task', async ({ app, page, user }) => {
  await app.launchAs(user);
  await expect(page.getByText('1 of 4 done')).toBeVisible();

  await page.getByRole('button', { name: 'Check your positions' }).click();
  await app.openTab('Today');

  await expect(page.getByText('2 of 4 done')).toBeVisible();
});

test('Share Day shares a 1080x1920 image in one tap', async ({ app, page, user }) => {
  await app.launchAs(user);
  const downloadPromise = page.waitForEvent('download');

  await app.tapButton('Share Day');

  const png = await readFile(await (await downloadPromise).path());
  expect(readPngSize(png)).toEqual({ width: 1080, height: 1920 });
});
