import { advanceTime, setAppState, setNetworkConnected } from '@test/device-events';
import {
  createAccountRoutes,
  createConnection,
  createConnectionList,
  createUser,
} from '@test/factories/account';
import { failWithNetworkError, respondAfter } from '@test/fake-api';
import { getLatestSocket } from '@test/fake-socket';
import { renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { usePriceStore } from '@/stores/price-store';

/** Verify email is the smallest screen that has a query, a mutation and the offline banner. */
async function launchUnverified(routes = {}) {
  const { api } = renderApp({
    launchUrl: 'sayso://verify-email',
    routes: { 'GET /me': createUser({ emailVerified: false }), ...routes },
  });
  await screen.findByRole('button', { name: 'Send code' });
  await advanceTime(2_000);
  return api;
}

test('shows the age of the data while the phone is offline', async () => {
  await launchUnverified();
  await advanceTime(120_000);

  await setNetworkConnected(false);

  expect(screen.getByText('Offline · last updated 10:30 AM')).toBeOnTheScreen();
});

test('shows the offline banner while the brokerage is unreachable', async () => {
  const connections = createConnectionList([createConnection({ isReachable: false })]);

  await launchUnverified({ 'GET /broker/connections': connections });

  expect(screen.getByTestId('offline-banner')).toHaveTextContent(/brokerage.*10:29 AM/i);
});

test('opens from the persisted cache while the server is unreachable', async () => {
  await launchUnverified();
  screen.unmount();

  renderApp({ launchUrl: 'sayso://verify-email', routes: { 'GET /me': failWithNetworkError } });

  expect(await screen.findByText(/maya@example.com/)).toBeOnTheScreen();
});

test('removes the offline banner once the server answers again', async () => {
  const api = await launchUnverified();
  api.setRoutes({ 'GET /broker/connections': failWithNetworkError });
  act(() => getLatestSocket().emit('disconnect', 'transport close'));
  await advanceTime(2_000);
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();

  api.setRoutes(createAccountRoutes());
  await advanceTime(6_000);

  expect(screen.queryByTestId('offline-banner')).toBeNull();
});

test('does not refetch in a loop while a single endpoint is unreachable', async () => {
  const api = await launchUnverified();
  const previousRequestCount = api.getRequests('GET /me').length;
  api.setRoutes({
    'GET /me': () => new Promise((_, reject) => setTimeout(reject, 50)),
    'GET /broker/connections': respondAfter(100, createConnectionList()),
  });

  act(() => getLatestSocket().emit('connect'));
  for (let stepIndex = 0; stepIndex < 10; stepIndex++) await advanceTime(50);

  expect(api.getRequests('GET /me').length - previousRequestCount).toBe(1);
});

test('never resends a mutation that failed offline', async () => {
  const api = await launchUnverified({ 'POST /auth/email-verification': failWithNetworkError });
  await setNetworkConnected(false);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Can’t reach Sayso. Check your connection and try again.');

  await setNetworkConnected(true);
  await advanceTime(30_000);

  expect(api.getRequests('POST /auth/email-verification')).toHaveLength(1);
});

test('refetches on returning to the foreground', async () => {
  const api = await launchUnverified();
  await setAppState('background');
  api.setRoutes({ 'GET /me': createUser({ emailVerified: true }) });

  await setAppState('active');

  expect(await screen.findByText('Email verified')).toBeOnTheScreen();
});

test('refetches what it missed when the socket reconnects', async () => {
  const api = await launchUnverified();
  api.setRoutes({ 'GET /me': createUser({ emailVerified: true }) });

  act(() => getLatestSocket().emit('connect'));

  expect(await screen.findByText('Email verified')).toBeOnTheScreen();
});

test('refetches when a socket event reports a change', async () => {
  const api = await launchUnverified();
  api.setRoutes({ 'GET /me': createUser({ emailVerified: true }) });

  act(() => getLatestSocket().sendServerEvent('account:update', { messageId: 'message-1' }));

  expect(await screen.findByText('Email verified')).toBeOnTheScreen();
});

test('refetches when a socket event overtakes the first response', async () => {
  const outdatedUser = createUser({ emailVerified: false });
  const { api } = renderApp({
    launchUrl: 'sayso://verify-email',
    routes: { 'GET /me': respondAfter(3_000, outdatedUser) },
  });
  await screen.findByRole('heading', { name: 'Verify email' });
  await advanceTime(1_000);
  api.setRoutes({ 'GET /me': createUser({ emailVerified: true }) });

  act(() => getLatestSocket().sendServerEvent('account:update', { messageId: 'message-1' }));
  await advanceTime(3_000);

  expect(screen.getByText('Email verified')).toBeOnTheScreen();
});

test('discards live prices when the socket disconnects', async () => {
  await launchUnverified();
  act(() => getLatestSocket().sendServerEvent('price:update', { prices: { NVDA: '187.42' } }));
  expect(usePriceStore.getState().prices).toEqual({ NVDA: '187.42' });

  await act(async () => getLatestSocket().emit('disconnect', 'transport close'));

  expect(usePriceStore.getState().prices).toEqual({});
});

test('closes the socket in the background', async () => {
  await launchUnverified();

  await setAppState('background');

  expect(getLatestSocket().disconnect).toHaveBeenCalledTimes(1);
});
