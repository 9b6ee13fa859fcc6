import { createConnection, createConnectionList } from '@test/factories/account';
import { createSignal, createSignalFeed } from '@test/factories/signals';
import { respondNever } from '@test/fake-api';
import { pressButtonAndWait, pullToRefresh } from '@test/screen-actions';
import { act, screen } from '@testing-library/react-native';

import { usePushStatusStore } from '@/features/notifications/push-status-store';
import { useServerClockStore } from '@/stores/server-clock-store';

import { renderSignals, TWO_SIGNALS } from './render-signals';

const NO_BROKERAGE = { 'GET /broker/connections': createConnectionList([]) };

test('Why? reveals the factors and the meaning of confidence', async () => {
  await renderSignals();
  await pressButtonAndWait('Why?');
  expect(screen.getByText('Volume is 2.4× usual')).toBeOnTheScreen();
  expect(screen.getByText(/Values near 50% are normal/)).toBeOnTheScreen();
});

test('Details opens the top signal', async () => {
  const { navigation } = await renderSignals();
  await pressButtonAndWait('Details');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SignalDetail',
    params: { signalId: 'nvda' },
  });
});

test('the countdown follows the server clock, not the phone clock', async () => {
  const { api } = await renderSignals();
  api.setRoutes({ 'GET /signals': respondNever });
  act(() => useServerClockStore.setState({ offsetMs: 120_000 }));
  expect(screen.getByText('2:12')).toBeOnTheScreen();
});

test('pull to refresh loads new proposals', async () => {
  const { api } = await renderSignals({});
  api.setRoutes({ 'GET /signals': createSignalFeed(TWO_SIGNALS) });
  await pullToRefresh();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a proposal for the sample account is labelled', async () => {
  await renderSignals({ signals: [createSignal({ isSample: true })] }, NO_BROKERAGE);
  expect(screen.getByText('Sized for a $100,000 sample account')).toBeOnTheScreen();
});

test('without a brokerage Approve is disabled beside a prompt, even with no card', async () => {
  await renderSignals({}, NO_BROKERAGE);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByText('Connect brokerage')).toBeOnTheScreen();
});

test('an expired brokerage token leads to reconnecting the same mode', async () => {
  const { navigation } = await renderSignals(
    {},
    {
      'GET /broker/connections': createConnectionList([
        createConnection({ mode: 'live', status: 'error' }),
      ]),
    },
  );
  await pressButtonAndWait(/Reconnect brokerage/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ConnectBrokerage',
    params: { mode: 'live' },
  });
});

test('denied notifications show a banner with a way to turn them on', async () => {
  await renderSignals();
  act(() => usePushStatusStore.setState({ problem: 'denied' }));
  expect(screen.getByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});

test('the empty screen reports the last scan', async () => {
  await renderSignals({});
  expect(screen.getByText('Last scan 10:29 AM · 102 symbols checked')).toBeOnTheScreen();
});

test.each([
  ['quota_reached', 'See plans', 'Plans'],
  ['paused', 'Review limits', 'Limits'],
] as const)('the empty screen offers a next step for %s', async (code, label, expectedRoute) => {
  const { navigation } = await renderSignals({ emptyReason: { code, message: 'The reason.' } });
  await pressButtonAndWait(label);
  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

test('a closed market shows the next open in local time', async () => {
  await renderSignals({
    market: { isOpen: false, nextOpenAt: '2027-01-13T14:30:00Z', closesAt: null },
  });
  expect(screen.getByText('Market closed.')).toBeOnTheScreen();
  expect(screen.getByText(/It opens tomorrow at 9:30 AM/)).toBeOnTheScreen();
});

test('Connect brokerage preselects the active mode', async () => {
  const brokerage = { ...createConnectionList(), activeMode: 'live' };
  const { navigation } = await renderSignals({}, { 'GET /broker/connections': brokerage });
  await pressButtonAndWait(/Connect brokerage/);
  expect(navigation.getCurrentRoute()?.params).toEqual({ mode: 'live' });
});
