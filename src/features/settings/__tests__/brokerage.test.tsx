import { screen } from '@testing-library/react-native';

import { createConnection, createConnectionList, createUser } from '@test/factories/account';
import { respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';

import { queryKeys } from '@/query/keys';

import { SettingsScreen } from '../SettingsScreen';

const paper = createConnection();
const live = createConnection({ connectionId: 'connection-2', mode: 'live' });

describe('mode switch', () => {
  const traderRoutes = {
    'GET /me': createUser({ plan: 'trader' }),
    'GET /broker/connections': createConnectionList([paper, live]),
    'PUT /broker/mode': createConnectionList([live, paper]),
  };

  it.each([
    ['Plans', createUser()],
    ['VerifyEmail', createUser({ plan: 'trader', emailVerified: false })],
    ['ConnectBrokerage', createUser({ plan: 'trader' })],
  ])('opens %s when Live still needs it', async (expectedRoute, user) => {
    const { navigation } = renderScreen(SettingsScreen, { routes: { 'GET /me': user } });

    await pressButton('Switch to Live');

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it('is disabled while the operator does not allow Live', async () => {
    renderScreen(SettingsScreen, {
      routes: { 'GET /me': createUser({ liveTradingAvailable: false }) },
    });

    expect(await screen.findByRole('button', { name: 'Switch to Live' })).toBeDisabled();
  });

  it('sends one request, after the real-money confirmation', async () => {
    const { api } = renderScreen(SettingsScreen, { routes: traderRoutes });
    await pressButton('Switch to Live');

    await pressButton('Use real money');

    await screen.findByText('Switched to Live');
    expect(api.getRequests('PUT /broker/mode').map(({ body }) => body)).toEqual([
      { mode: 'live', liveConfirmed: true },
    ]);
  });

  it('drops the cached positions of the previous mode', async () => {
    const { queryClient } = renderScreen(SettingsScreen, { routes: traderRoutes });
    queryClient.setQueryData(queryKeys.positions.list(), { positions: [] });
    await pressButton('Switch to Live');

    await pressButton('Use real money');

    await screen.findByText('Switched to Live');
    expect(queryClient.getQueryData(queryKeys.positions.list())).toBeUndefined();
  });

  it('shows a refusal in the dialog', async () => {
    const refusal = respondWithError(403, 'plan_required', 'Your plan has ended.');
    renderScreen(SettingsScreen, { routes: { ...traderRoutes, 'PUT /broker/mode': refusal } });
    await pressButton('Switch to Live');

    await pressButton('Use real money');

    expect(await screen.findByText('Your plan has ended.')).toBeOnTheScreen();
  });

  it('lets a user without a plan return to Paper', async () => {
    renderScreen(SettingsScreen, {
      routes: { 'GET /broker/connections': createConnectionList([live]) },
    });

    await pressButton('Switch to Paper');

    expect(screen.getByText(/Waiting proposals are withdrawn/)).toBeOnTheScreen();
  });
});

describe('disconnect', () => {
  const result = { tokenRevoked: true, openPositionCount: 0, unconfirmedSymbols: [] };

  it('says that positions and stops stay at the brokerage', async () => {
    renderScreen(SettingsScreen);

    await pressButton('Disconnect');

    expect(screen.getByText(/positions and their stops stay at Alpaca/)).toBeOnTheScreen();
  });

  it('disconnects the chosen one of two accounts', async () => {
    const { api } = renderScreen(SettingsScreen, {
      routes: {
        'GET /broker/connections': createConnectionList([paper, live]),
        'DELETE /broker': result,
      },
    });
    await pressButton('Disconnect Live');

    await pressButton('Disconnect');

    await screen.findByText('Brokerage disconnected');
    expect(api.getRequests('DELETE /broker')[0]?.query).toEqual({ mode: 'live' });
  });

  it.each([
    [{ unconfirmedSymbols: ['AMD', 'NVDA'] }, /couldn’t confirm a stop for AMD, NVDA/],
    [{ openPositionCount: 2 }, /2 positions still open at Alpaca/],
    [{ tokenRevoked: false }, /remove Sayso from the connected apps/],
  ])('reports the result %j', async (overrides, expectedText) => {
    renderScreen(SettingsScreen, { routes: { 'DELETE /broker': { ...result, ...overrides } } });
    await pressButton('Disconnect');

    await pressButton('Disconnect');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('reconnects an expired connection in its own mode', async () => {
  const connections = createConnectionList([paper, { ...live, status: 'error' }]);
  const { navigation } = renderScreen(SettingsScreen, {
    routes: { 'GET /broker/connections': connections },
  });

  await pressButton(/Access expired/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ConnectBrokerage',
    params: { mode: 'live' },
  });
});
