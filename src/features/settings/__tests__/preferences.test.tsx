import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences-store';
import { createUser } from '@test/factories/account';
import { failWithNetworkError, respondNever, respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';

import { SettingsScreen } from '../SettingsScreen';

describe('switches', () => {
  it.each([
    ['Proposals', { notificationsOn: false }],
    ['Trade alerts', { tradeAlertsOn: false }],
    ['Protective exits', { defaultProtectiveExits: false }],
  ])('saves the %s switch', async (name, expectedBody) => {
    const user = createUser({ plan: 'traderPro' });
    const { api } = renderScreen(SettingsScreen, {
      routes: { 'GET /me': user, 'PATCH /me': user },
    });

    fireEvent.press(await screen.findByRole('switch', { name }));

    await waitFor(() => expect(api.getRequests('PATCH /me')[0]?.body).toEqual(expectedBody));
  });

  it('moves before the server answers', async () => {
    renderScreen(SettingsScreen, { routes: { 'PATCH /me': respondNever } });

    fireEvent.press(await screen.findByRole('switch', { name: 'Proposals' }));

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Proposals' })).not.toBeChecked(),
    );
  });

  it('moves back when the save fails', async () => {
    renderScreen(SettingsScreen, { routes: { 'PATCH /me': failWithNetworkError } });

    fireEvent.press(await screen.findByRole('switch', { name: 'Proposals' }));

    await screen.findByText('That setting wasn’t saved');
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Proposals' })).toBeChecked());
  });
});

describe('display name', () => {
  async function typeName(displayName: string) {
    await pressButton(/Shown on the leaderboard/);
    fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  }

  it('shows the saved name', async () => {
    renderScreen(SettingsScreen, { routes: { 'PATCH /me': ({ body }) => createUser(body) } });
    await typeName(' north_star ');

    await pressButton('Save');

    expect(await screen.findByText('north_star')).toBeOnTheScreen();
  });

  it('keeps the typed name when it is taken', async () => {
    const fields = { displayName: 'That name is taken.' };
    renderScreen(SettingsScreen, {
      routes: { 'PATCH /me': respondWithError(409, 'display_name_taken', 'Taken.', { fields }) },
    });
    await typeName('bluejay');

    await pressButton('Save');

    await screen.findByText('That name is taken.');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('bluejay');
  });

  it('asks before discarding a typed name', async () => {
    renderScreen(SettingsScreen);
    await typeName('bluejay');

    await pressButton('Close');

    expect(await screen.findByText('Discard your new name?')).toBeOnTheScreen();
  });
});

it.each([
  ['Verify your email', 'VerifyEmail'],
  ['Plan', 'Plans'],
  ['Protective exits', 'Plans'],
  ['Limits', 'Limits'],
  ['Track record', 'TrackRecord'],
])('leads a new user from "%s" to %s', async (rowTitle, expectedRoute) => {
  const { navigation } = renderScreen(SettingsScreen, {
    routes: { 'GET /me': createUser({ emailVerified: false }) },
  });

  await pressButton(rowTitle);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

it('stores the chosen appearance', async () => {
  renderScreen(SettingsScreen);
  await screen.findByText('maya');

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});
