import { advanceTime } from '@test/device-events';
import { createConnection, createConnectionList } from '@test/factories/account';
import { createSeasonRoutes } from '@test/factories/season';
import { createSignal, createSignalFeed } from '@test/factories/signals';
import { respondNever, respondWithError, type Routes } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TodayScreen } from '../TodayScreen';

const EQUITY_POINTS = [
  { at: '2027-01-12T14:30:00Z', equity: '25067.75' },
  { at: '2027-01-12T15:30:00Z', equity: '25180.40' },
];

function renderToday(routes: Routes = {}) {
  return renderScreen(TodayScreen, {
    routes: {
      ...createSeasonRoutes(),
      'GET /broker/account': createConnection({ equity: '25180.40' }),
      'GET /broker/equity-history': { points: EQUITY_POINTS },
      'GET /signals': createSignalFeed({ signals: [createSignal()] }),
      ...routes,
    },
  });
}

describe('account', () => {
  test('shows the mode, the equity and today’s P/L', async () => {
    renderToday();

    expect(await screen.findByText('$25,180.40')).toBeVisible();
    expect(screen.getByText('+$112.65 (+0.45%) today')).toBeVisible();
    expect(screen.getByText('PAPER')).toBeVisible();
  });

  test('draws the day’s equity line', async () => {
    renderToday();

    expect(await screen.findByTestId('price-chart')).toBeVisible();
  });

  test('never shows the equity of the other mode’s account', async () => {
    const liveAccount = createConnection({ connectionId: 'live-1', mode: 'live', equity: '900' });
    renderToday({ 'GET /broker/connections': createConnectionList([liveAccount]) });

    await screen.findByTestId('price-chart');

    expect(screen.getByTestId('equity')).toHaveTextContent(/\$900\.00/);
  });

  test('shows the last equity under the Offline banner while the brokerage is down', async () => {
    renderToday({
      'GET /broker/connections': createConnectionList([createConnection({ isReachable: false })]),
      'GET /broker/account': respondNever,
    });

    expect(await screen.findByText('$25,000.00')).toBeVisible();
    expect(screen.getByTestId('offline-banner')).toBeVisible();
  });

  test.each([
    ['Connect brokerage', []],
    ['Reconnect brokerage', [createConnection({ status: 'error' })]],
  ])('offers %s', async (title, connections) => {
    const { navigation } = renderToday({
      'GET /broker/connections': createConnectionList(connections),
    });

    fireEvent.press(await screen.findByText(title));

    expect(navigation.getCurrentRoute()?.name).toBe('ConnectBrokerage');
  });

  test('pull to refresh loads the new equity', async () => {
    const { api } = renderToday();
    await screen.findByText('$25,180.40');
    api.setRoutes({ 'GET /broker/account': createConnection({ equity: '25200.00' }) });

    await act(() =>
      screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh(),
    );

    expect(await screen.findByText('$25,200.00')).toBeVisible();
  });

  test('the equity is polled while the screen has focus', async () => {
    const { api } = renderToday();
    await screen.findByText('$25,180.40');
    api.setRoutes({ 'GET /broker/account': createConnection({ equity: '25200.00' }) });

    await advanceTime(30_000);

    expect(await screen.findByText('$25,200.00')).toBeVisible();
  });

  test('the equity is not polled behind another screen', async () => {
    const { api, navigation } = renderToday();
    await screen.findByText('$25,180.40');

    act(() => navigation.navigate('Settings'));
    await advanceTime(30_000);

    expect(api.getRequests('GET /broker/account')).toHaveLength(1);
  });
});

describe('proposals', () => {
  test('counts down to the earliest expiry', async () => {
    const signals = [
      createSignal({ id: 'signal-1', expiresAt: '2027-01-12T15:34:12Z' }),
      createSignal({ id: 'signal-2', expiresAt: '2027-01-12T15:32:30Z' }),
    ];
    renderToday({ 'GET /signals': createSignalFeed({ signals }) });
    await screen.findByText('2 proposals waiting');

    await advanceTime(2_000);

    expect(screen.getByText('Next one expires in 2:28')).toBeVisible();
  });

  test('an expired proposal leaves the count', async () => {
    const signals = [createSignal({ expiresAt: '2027-01-12T15:30:02Z' })];
    renderToday({ 'GET /signals': createSignalFeed({ signals }) });
    await screen.findByText('1 proposal waiting');

    await advanceTime(3_000);

    expect(screen.getByText('No proposals waiting')).toBeVisible();
  });

  test('names the next open while the market is closed', async () => {
    const market = { isOpen: false, nextOpenAt: '2027-01-13T14:30:00Z', closesAt: null };
    renderToday({ 'GET /signals': createSignalFeed({ market }) });

    expect(await screen.findByText(/The market opens tomorrow at 9:30\sAM/)).toBeVisible();
  });
});

test('shows the daily tasks with their progress and XP', async () => {
  renderToday();

  expect(await screen.findByText('1 of 4 done')).toBeVisible();
  expect(screen.getByText('2/3 · +10 XP')).toBeVisible();
});

test.each([
  [/1 proposal waiting/, { name: 'Tabs', params: { screen: 'Signals' } }],
  [/Check your positions/, { name: 'Tabs', params: { screen: 'Positions' } }],
  [/Winter Season/, { name: 'Season' }],
  [/Track record/, { name: 'TrackRecord' }],
])('the %s row opens its screen', async (name, expectedRoute) => {
  const { navigation } = renderToday();

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('Settings is reachable when Today fails to load', async () => {
  const { navigation } = renderToday({
    'GET /broker/connections': respondWithError(429, 'rate_limited', 'Wait a moment.'),
  });
  await screen.findByText('Wait a moment.');

  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Settings');
});
