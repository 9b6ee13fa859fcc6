import { advanceTime } from '@test/device-events';
import { createUser } from '@test/factories/account';
import { respondAfter, respondWithError } from '@test/fake-api';
import { createFakeTokenStorage } from '@test/fake-services';
import { getLatestSocket } from '@test/fake-socket';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';

import { deviceStorage } from '@/stores/device-storage';
import { useSessionStore } from '@/stores/session-store';

test('a stored session opens the tabs', async () => {
  renderApp();

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('an unreadable keystore opens Sign-in', async () => {
  const readToken = () => Promise.reject(new Error('Could not decrypt the value.'));
  renderApp({ services: { tokenStorage: { ...createFakeTokenStorage(null), readToken } } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a link at launch opens its screen with the tabs beneath it', async () => {
  renderApp({ launchUrl: 'sayso://verify-email' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a link is forgotten when the app closes', async () => {
  renderApp({ launchUrl: 'sayso://verify-email' });
  await screen.findByText('Email verified');
  jest.mocked(clearInitialURL).mockClear();

  screen.unmount();

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

test('a link shows a guest only Sign-in', async () => {
  renderApp({ storedToken: null, launchUrl: 'sayso://verify-email' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a revoked session returns to Sign-in with an explanation', async () => {
  const { api } = renderApp();
  await screen.findByRole('tab', { name: 'Today' });
  await advanceTime(1_000);
  api.setRoutes({ 'GET /broker/connections': respondWithError(401, 'unauthorized', 'Sign in.') });

  act(() => getLatestSocket().emit('disconnect', 'io server disconnect'));

  expect(
    await screen.findByText('You were signed out. Sign in again to continue.'),
  ).toBeOnTheScreen();
});

test('a sign-out is not reported as an expiry when a 401 overtakes its response', async () => {
  renderApp({
    launchUrl: 'sayso://settings',
    routes: { 'POST /auth/signout': respondAfter(2_000, {}) },
  });
  await pressButton('Sign out');
  await pressButton('Sign out');
  await advanceTime(100);

  act(() => useSessionStore.getState().expireSession());
  await advanceTime(2_000);

  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('signing out deletes the stored token', async () => {
  const { services } = renderApp();
  await screen.findByRole('tab', { name: 'Today' });

  await act(async () => useSessionStore.getState().endSession());

  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('signing out dismisses delivered notifications', async () => {
  const { services } = renderApp();
  await screen.findByRole('tab', { name: 'Today' });

  await act(async () => useSessionStore.getState().endSession());

  expect(services.push.dismissNotifications).toHaveBeenCalledTimes(1);
});

test('signing out erases the persisted cache', async () => {
  renderApp({ launchUrl: 'sayso://verify-email' });
  await screen.findByText('Email verified');
  await advanceTime(2_000);
  expect(deviceStorage.getItem('query-cache')).toContain('maya@example.com');

  act(() => useSessionStore.getState().endSession());
  await advanceTime(2_000);

  expect(deviceStorage.getItem('query-cache') ?? '').not.toContain('maya@example.com');
});

test('Retry recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { api } = renderApp({
    launchUrl: 'sayso://connect?mode=live',
    routes: { 'GET /me': createUser({ capabilities: null }) },
  });
  await screen.findByText('Something went wrong');
  api.setRoutes({ 'GET /me': createUser() });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});
