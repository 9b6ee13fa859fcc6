import { advanceTime, openLink } from '@test/device-events';
import { createConnection, createConnectionList, createUser } from '@test/factories/account';
import { respondNever, respondWithError } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';
import { screen } from '@testing-library/react-native';

import { ConnectBrokerageScreen } from '../ConnectBrokerageScreen';

const REDIRECT_URL = 'sayso://broker-return?code=code-1&state=state-1';
const ROUTES = {
  'GET /broker/connections': createConnectionList([]),
  'POST /broker/connect': { authorizationUrl: 'https://broker.test/authorize' },
  'POST /broker/connect/complete': createConnection({ equity: '100000.00' }),
};

function createBrowser(redirectUrl: string | null) {
  return { openAuthSession: async () => redirectUrl, openPage: jest.fn() };
}

async function renderConnectScreen({ routes = {}, redirectUrl = REDIRECT_URL, params = {} } = {}) {
  const result = renderScreen(ConnectBrokerageScreen, {
    params,
    routes: { ...ROUTES, ...routes },
    services: { browser: createBrowser(redirectUrl) },
  });
  await screen.findByRole('radio', { name: /Paper/ });
  return result;
}

function renderLiveMode(user) {
  return renderConnectScreen({ params: { mode: 'live' }, routes: { 'GET /me': user } });
}

async function launchAtConnectScreen(redirectUrl: string | null) {
  const { api } = renderApp({
    launchUrl: 'sayso://connect',
    routes: ROUTES,
    services: { browser: createBrowser(redirectUrl) },
  });
  await screen.findByRole('radio', { name: /Paper/ });
  return api;
}

describe('paper mode', () => {
  test('is preselected', async () => {
    await renderConnectScreen();

    expect(screen.getByRole('radio', { name: /Paper/ })).toBeChecked();
  });

  test('shows the brokerage’s notice before connecting', async () => {
    await renderConnectScreen();

    expect(screen.getByText('Alpaca does not endorse Sayso.')).toBeOnTheScreen();
  });

  test('shows the account equity on return', async () => {
    await renderConnectScreen();

    await pressButton('Connect');

    expect(await screen.findByText('$100,000.00')).toBeOnTheScreen();
  });

  test('can be tried again after the browser sheet is closed', async () => {
    await renderConnectScreen({ redirectUrl: null });

    await pressButton('Connect');
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
  });

  test('explains a denied authorisation', async () => {
    await renderConnectScreen({ redirectUrl: 'sayso://broker-return?error=access_denied' });

    await pressButton('Connect');

    expect(
      await screen.findByText('Alpaca didn’t grant access, so nothing was connected.'),
    ).toBeOnTheScreen();
  });

  test('shows why the server refused the connection', async () => {
    const refusal = respondWithError(409, 'conflict', 'That account is linked to another user.');
    await renderConnectScreen({ routes: { 'POST /broker/connect/complete': refusal } });

    await pressButton('Connect');

    expect(await screen.findByText('That account is linked to another user.')).toBeOnTheScreen();
  });
});

describe('live mode', () => {
  test('leads to Plans below the Trader plan', async () => {
    const { navigation } = await renderLiveMode(createUser({ plan: 'signals' }));

    await pressButton('See plans');

    expect(navigation.getCurrentRoute().name).toBe('Plans');
  });

  test('leads to Verify email for an unverified address', async () => {
    const { navigation } = await renderLiveMode(
      createUser({ plan: 'trader', emailVerified: false }),
    );

    await pressButton('Verify email');

    expect(navigation.getCurrentRoute().name).toBe('VerifyEmail');
  });

  test('cannot connect while the operator has it turned off', async () => {
    await renderLiveMode(createUser({ plan: 'trader', liveTradingAvailable: false }));

    expect(screen.getByRole('button', { name: 'Connect' })).toBeDisabled();
  });

  test('can renew an expired link after the plan has lapsed', async () => {
    const connections = createConnectionList([createConnection({ mode: 'live', status: 'error' })]);

    await renderConnectScreen({
      params: { mode: 'live' },
      routes: { 'GET /me': createUser({ plan: 'none' }), 'GET /broker/connections': connections },
    });

    expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
  });

  test('sends nothing when the second confirmation is cancelled', async () => {
    const { api } = await renderLiveMode(createUser({ plan: 'trader' }));

    await pressButton('Connect');
    await pressButton('Cancel');
    await advanceTime(1_000);

    expect(api.getRequests('POST /broker/connect')).toEqual([]);
  });

  test('connects after the second confirmation', async () => {
    const { api } = await renderLiveMode(createUser({ plan: 'trader' }));

    await pressButton('Connect');
    await pressButton('Use real money');
    await screen.findByText('Brokerage connected');

    expect(api.getRequests('POST /broker/connect')[0].body).toEqual({
      mode: 'live',
      liveConfirmed: true,
      returnUrl: 'sayso://broker-return',
    });
  });
});

describe('the return link', () => {
  test('connects when it arrives after the sheet reported a dismissal', async () => {
    await launchAtConnectScreen(null);
    await pressButton('Connect');
    await advanceTime(1_000);

    await openLink(REDIRECT_URL);

    expect(await screen.findByText('Brokerage connected')).toBeOnTheScreen();
  });

  test('connects once when the sheet also returns it', async () => {
    const api = await launchAtConnectScreen(REDIRECT_URL);
    await pressButton('Connect');
    await advanceTime(1_000);

    await openLink(REDIRECT_URL);
    await advanceTime(1_000);

    expect(api.getRequests('POST /broker/connect/complete')).toHaveLength(1);
  });

  test('connects from a cold start', async () => {
    const { api } = renderApp({ launchUrl: REDIRECT_URL, routes: ROUTES });

    await screen.findByText('Brokerage connected');

    expect(api.getRequests('POST /broker/connect/complete')[0].body).toEqual({
      code: 'code-1',
      state: 'state-1',
    });
  });
});

test('the previous mode’s badge is not shown after connecting', async () => {
  const api = await launchAtConnectScreen(REDIRECT_URL);
  api.setRoutes({ 'GET /broker/connections': respondNever });

  await pressButton('Connect');
  await pressButton('Continue');

  await screen.findByRole('tab', { name: 'Today' });
  expect(screen.queryByText('PAPER')).toBeNull();
});
