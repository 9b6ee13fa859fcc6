import { createLeaderboard, createSeason, createSeasonRoutes } from '@test/factories/season';
import { respondWithError, type Routes } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences-store';

import { SeasonScreen } from '../SeasonScreen';

function renderSeason(routes: Routes = {}) {
  return renderScreen(SeasonScreen, { routes: { ...createSeasonRoutes(), ...routes } });
}

async function openStorySheet() {
  fireEvent.press(await screen.findByRole('button', { name: 'Dusk story card, unlocked' }));
}

test('shows the season’s last day as a calendar date', async () => {
  renderSeason();

  expect(await screen.findByText(/^Ends March 31 ·/)).toBeVisible();
});

test.each([
  [0, '100 XP to tier 1', 0],
  [640, '110 XP to tier 4', 56],
  [2500, 'Every tier unlocked', 100],
])('shows the progress at %i XP', async (xp, expectedText, expectedPercent) => {
  renderSeason({ 'GET /season': createSeason(xp) });

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test('shows the user’s own rank when it is outside the list', async () => {
  renderSeason();

  expect(await screen.findByTestId('own-rank')).toHaveTextContent('68You640 XP');
});

test('shows each user’s badge on the leaderboard', async () => {
  renderSeason();

  const leaderboard = within(await screen.findByTestId('leaderboard'));

  expect(leaderboard.getAllByLabelText('Gold badge')).toHaveLength(2);
});

test('an empty leaderboard leads to today’s tasks', async () => {
  const { navigation } = renderSeason({
    'GET /leaderboard': { ...createLeaderboard(), entries: [] },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'See today’s tasks' }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Today' } });
});

test('a leaderboard failure leaves the tiers on screen', async () => {
  renderSeason({ 'GET /leaderboard': respondWithError(429, 'rate_limited', 'Wait.') });

  expect(await screen.findByText('Couldn’t load the leaderboard.')).toBeVisible();
  expect(screen.getByText('Bronze badge')).toBeVisible();
});

test('an unlocked story card can be chosen', async () => {
  renderSeason();
  await openStorySheet();

  fireEvent.press(await screen.findByRole('radio', { name: 'Classic' }));

  expect(usePreferencesStore.getState().storyStyle).toBe('classic');
});

test('a locked story card cannot be chosen', async () => {
  renderSeason();
  await openStorySheet();

  expect(await screen.findByRole('radio', { name: 'Frost, unlocks at 750 XP' })).toBeDisabled();
});
