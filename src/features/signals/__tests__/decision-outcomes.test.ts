import { advanceTime } from '@test/device-events';
import { createSignal, createSignalFeed } from '@test/factories/signals';
import { failWithNetworkError, respondNever, respondWithError } from '@test/fake-api';
import { pressButtonAndWait } from '@test/screen-actions';
import { act, renderHook, screen } from '@testing-library/react-native';

import { publishSocketEvent } from '@/api/socket-events';

import { useOrderToasts } from '../use-order-toasts';
import {
  APPROVE_ROUTE,
  dragCard,
  renderSignals,
  TWO_SIGNALS,
  waitForInputLock,
} from './render-signals';

const LIVE_FEED = { signals: [createSignal({ mode: 'live' })] };

async function approveWithResponse(response: object) {
  const { api } = await renderSignals(TWO_SIGNALS, { [APPROVE_ROUTE]: response });
  api.setRoutes({ 'GET /signals': respondNever });
  await pressButtonAndWait('Approve');
  await waitForInputLock();
}

function createOutcome(overrides: object) {
  return { id: 'nvda', state: 'approved', reason: null, qty: 13, orderStatus: null, ...overrides };
}

test('the card leaves before the server answers', async () => {
  await approveWithResponse(respondNever);
  expect(screen.getByTestId('signal-card')).toHaveTextContent(/^AMD/);
});

test('an accepted order is reported as sent, not as bought', async () => {
  await approveWithResponse(createOutcome({ orderStatus: 'submitted' }));
  expect(screen.getByTestId('toast')).toHaveTextContent(/Order sent/);
  expect(screen.queryByText(/bought/i)).toBeNull();
});

test('a fill is announced when its socket event arrives', async () => {
  await renderSignals();
  const { getByTestId } = screen;
  renderHook(useOrderToasts);
  act(() => publishSocketEvent('signal:update', { symbol: 'NVDA', state: 'filled', reason: null }));
  expect(getByTestId('toast')).toHaveTextContent(/Bought NVDA/);
});

test('an order with an unknown outcome is listed as being checked', async () => {
  await approveWithResponse(createOutcome({ orderStatus: 'pending_submit' }));
  expect(screen.getByTestId('orders-in-flight')).toHaveTextContent(/Checking with your brokerage/);
});

test.each([
  ['approved', 'Reduced from 13 to 5 shares.'],
  ['expired', 'Price moved; proposal withdrawn.'],
  ['rejected', 'Insufficient buying power.'],
])('an approval that ends %s shows the reason', async (state, reason) => {
  await approveWithResponse(createOutcome({ state, reason }));
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('a failed request brings the card back with the reason', async () => {
  await approveWithResponse(respondWithError(409, 'paused', 'You have paused proposals.'));
  expect(screen.getByTestId('signal-card')).toHaveTextContent(/^NVDA/);
  expect(screen.getByTestId('decision-failure')).toHaveTextContent(/You have paused proposals/);
});

test.each([
  ['a lost response', failWithNetworkError],
  ['a server error', respondWithError(500, 'internal_error', 'Try again.')],
  ['a database outage', respondWithError(503, 'service_unavailable', 'Try again.')],
])('after %s the outcome of an approval is reported as unknown', async (_, response) => {
  await approveWithResponse(response);
  expect(screen.getByTestId('toast')).toHaveTextContent(/can’t tell yet/);
});

test('a card leaves the stack at its deadline without a server update', async () => {
  await renderSignals({ signals: [createSignal({ expiresAt: '2027-01-12T15:30:03Z' })] });
  await advanceTime(3_000);
  expect(screen.getByText('No proposals right now.')).toBeOnTheScreen();
});

test('a live swipe asks for confirmation before sending anything', async () => {
  const { api } = await renderSignals(LIVE_FEED);
  await dragCard(400);
  expect(screen.getByText('Buy 13 NVDA at ~$187.42, stop $180.90?')).toBeOnTheScreen();
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test('a confirmed live approval carries the confirmation', async () => {
  const { api } = await renderSignals(LIVE_FEED);
  await pressButtonAndWait('Approve');
  await waitForInputLock();
  await pressButtonAndWait('Buy 13 NVDA');
  expect(api.getRequests(APPROVE_ROUTE)[0].body).toEqual({ qty: 13, liveConfirmed: true });
});

test('a double tap on Approve does not confirm a live order', async () => {
  const { api } = await renderSignals(LIVE_FEED);
  await pressButtonAndWait('Approve');
  await pressButtonAndWait('Buy 13 NVDA');
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test('the live confirmation closes when its signal is withdrawn', async () => {
  const { api, queryClient } = await renderSignals(LIVE_FEED);
  await pressButtonAndWait('Approve');

  api.setRoutes({
    'GET /signals': createSignalFeed({ signals: [createSignal({ symbol: 'AMD', mode: 'live' })] }),
  });
  void queryClient.invalidateQueries();
  await advanceTime(10);

  expect(screen.queryByTestId('live-approval-sheet')).toBeNull();
});

test('the live confirmation closes when another screen opens', async () => {
  const { navigation } = await renderSignals(LIVE_FEED);
  await pressButtonAndWait('Approve');

  act(() => navigation.navigate('SignalDetail', { signalId: 'amd' }));

  expect(screen.queryByTestId('live-approval-sheet', { includeHiddenElements: true })).toBeNull();
});
