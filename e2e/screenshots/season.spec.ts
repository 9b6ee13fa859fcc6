import { createDaySummary, createLeaderboard, createSeason } from '../../test/factories/season';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, replaceResponse } from '../support/responses';

const XP_BY_STORY_STYLE = { classic: 0, dusk: 250, frost: 750, midnight: 2500 };

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('loading and error', async ({ app, page, user }) => {
  await captureLoadingAndError(page, '/season', 'season', () => app.launchAs(user, '/season'));
});

test('empty leaderboard', async ({ app, captureScreen, page, user }) => {
  await replaceResponse(page, '/daily-tasks', { tasks: [] });
  await app.launchAs(user, '/season');
  await expect(page.getByText('Nobody has XP yet')).toBeVisible();
  await captureScreen('season-empty');
});

test('tiers, leaderboard and story cards', async ({ app, captureScreen, context, page, user }) => {
  await replaceResponse(page, '/season', createSeason());
  await replaceResponse(page, '/leaderboard', createLeaderboard());
  await replaceResponse(page, '/day-summary', createDaySummary());
  await app.launchAs(user, '/season');
  await expect(page.getByText('quietriver')).toBeVisible();
  await captureScreen('season');

  await app.tapButton('Dusk story card, unlocked');
  await expect(page.getByRole('radio', { name: 'Dusk' })).toBeChecked();
  await captureScreen('season-story-cards');
  await app.getButton('Close').click({ position: { x: 8, y: 8 } });

  await context.setOffline(true);
  await expect(page.getByTestId('offline-banner').last()).toBeVisible();
  await captureScreen('season-offline');
});

for (const [storyStyle, xp] of Object.entries(XP_BY_STORY_STYLE)) {
  test(`the ${storyStyle} story image`, async ({ app, page, user }) => {
    await replaceResponse(page, '/season', createSeason(xp));
    if (xp > 0) await replaceResponse(page, '/day-summary', createDaySummary());
    await app.launchAs(user);
    await expect(page.getByTestId('season-card')).toBeVisible();
    const downloadPromise = page.waitForEvent('download');
    await app.tapButton('Share Day');
    await (await downloadPromise).saveAs(`screenshots/stories/${storyStyle}.png`);
  });
}
