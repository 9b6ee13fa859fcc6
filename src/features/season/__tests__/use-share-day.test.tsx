import { createSeason, createSeasonRoutes } from '@test/factories/season';
import { failWithNetworkError, type Routes } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Button } from '@/components';
import { usePreferencesStore } from '@/stores/preferences-store';

import { useShareDay } from '../use-share-day';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///story.png' }));

function ShareScreen() {
  const { shareDay, offscreenStory } = useShareDay();
  return (
    <>
      <Button label="Share Day" onPress={shareDay} />
      {offscreenStory}
    </>
  );
}

function startShare(routes: Routes = {}) {
  const result = renderScreen(ShareScreen, { routes: { ...createSeasonRoutes(), ...routes } });
  fireEvent.press(screen.getByRole('button', { name: 'Share Day' }));
  return result;
}

const findStory = (testId = 'offscreen-story') =>
  screen.findByTestId(testId, { includeHiddenElements: true });

test('one tap opens the share sheet with the captured story', async () => {
  const { services } = startShare();

  fireEvent(await findStory(), 'layout');

  await waitFor(() => expect(services.files.sharePng).toHaveBeenCalledWith('file:///story.png'));
});

test('opening the share sheet completes the daily task', async () => {
  const { api } = startShare();

  fireEvent(await findStory(), 'layout');

  await waitFor(() =>
    expect(api.getRequests('POST /activity')[0]?.body).toEqual({ kind: 'share_day' }),
  );
});

test('the story measures 1080 by 1920 pixels', async () => {
  startShare();

  const pixelRatio = PixelRatio.get();
  expect(await findStory('story-dusk')).toHaveStyle({
    width: 1080 / pixelRatio,
    height: 1920 / pixelRatio,
  });
});

test('the story shows the mode, the activity and the disclosure', async () => {
  startShare();

  expect(await findStory()).toHaveTextContent(
    /PAPER.*11 proposals.*7skipped4approved\+87XP today.*not a broker or adviser/,
  );
});

test.each([
  [null, 0, 'classic'],
  [null, 800, 'frost'],
  ['dusk', 800, 'dusk'],
  ['midnight', 300, 'dusk'],
] as const)('the preference %s at %i XP gives %s', async (storyStyle, xp, expectedStyle) => {
  usePreferencesStore.setState({ storyStyle });

  startShare({ 'GET /season': createSeason(xp) });

  expect(await findStory(`story-${expectedStyle}`)).toBeOnTheScreen();
});

test('a share that fails says so and earns nothing', async () => {
  const { api } = startShare({ 'GET /day-summary': failWithNetworkError });

  const toast = await screen.findByTestId('toast', {}, { timeout: 3_000 });
  expect(toast).toHaveTextContent(/Couldn’t share your day/);
  expect(api.getRequests('POST /activity')).toEqual([]);
});
