import { advanceTime } from '@test/device-events';
import { createSignal } from '@test/factories/signals';
import { failWithNetworkError, respondNever, respondWithError, type Routes } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButtonAndWait } from '@test/screen-actions';
import { screen } from '@testing-library/react-native';

import type { Signal } from '@/query/signals';

import { SignalDetailScreen } from '../SignalDetailScreen';
import { APPROVE_ROUTE, waitForInputLock } from './render-signals';

const CHECK_AGAIN_ROUTE = 'POST /signals/nvda/check-again';
const EXPIRED_TODAY = { state: 'expired', canCheckAgain: true } as const;

async function renderDetail(overrides: Partial<Signal> = {}, routes: Routes = {}) {
  const result = renderScreen(SignalDetailScreen, {
    params: { signalId: 'nvda' },
    routes: {
      'GET /signals/nvda': createSignal(overrides),
      [APPROVE_ROUTE]: respondNever,
      ...routes,
    },
  });
  await waitForInputLock();
  return result;
}

test('the quantity cannot rise above the proposal', async () => {
  await renderDetail();
  expect(screen.getByRole('button', { name: 'Increase shares' })).toBeDisabled();
});

test('a reduced quantity shows the open risk that the server computed for it', async () => {
  const { api } = await renderDetail();
  api.setRoutes({ 'GET /signals/nvda': createSignal({ qty: 12, openRiskAfter: '253.59' }) });
  await pressButtonAndWait('Decrease shares');
  expect(api.getRequests('GET /signals/nvda').at(-1)?.query).toEqual({ qty: '12' });
  expect(screen.getByText('$253.59')).toBeOnTheScreen();
});

test('approval sends the reduced quantity', async () => {
  const { api } = await renderDetail();
  api.setRoutes({ 'GET /signals/nvda': createSignal({ qty: 12 }) });
  await pressButtonAndWait('Decrease shares');
  await pressButtonAndWait('Approve');
  expect(api.getRequests(APPROVE_ROUTE)[0].body.qty).toBe(12);
});

test('approval waits for the figures of a reduced quantity', async () => {
  const { api } = await renderDetail();
  api.setRoutes({ 'GET /signals/nvda': respondNever });
  await pressButtonAndWait('Decrease shares');
  await pressButtonAndWait('Approve');
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test('a signal becomes read-only at its deadline', async () => {
  await renderDetail({ expiresAt: '2027-01-12T15:30:03Z' });
  await advanceTime(3_000);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test.each([
  ['in flight', respondNever],
  ['unanswered', failWithNetworkError],
])('an approval that is %s at the deadline is not reported as expired', async (_, response) => {
  await renderDetail({ expiresAt: '2027-01-12T15:30:03Z' }, { [APPROVE_ROUTE]: response });
  await pressButtonAndWait('Approve');
  await advanceTime(3_000);
  expect(screen.getByTestId('signal-status')).toHaveTextContent(/Checking with your brokerage/);
});

test('the track record shows its sample size and is labelled hypothetical', async () => {
  await renderDetail();
  expect(screen.getByText('109 of 212 ended ahead · hypothetical')).toBeOnTheScreen();
});

test('Check again opens the new signal', async () => {
  const { navigation } = await renderDetail(EXPIRED_TODAY, {
    [CHECK_AGAIN_ROUTE]: createSignal({ id: 'nvda-2' }),
  });
  await pressButtonAndWait('Check again');
  expect(navigation.getCurrentRoute()?.params).toEqual({ signalId: 'nvda-2' });
});

test('a refused Check again shows the reason', async () => {
  await renderDetail(EXPIRED_TODAY, {
    [CHECK_AGAIN_ROUTE]: respondWithError(409, 'setup_ended', 'The setup no longer holds.'),
  });
  await pressButtonAndWait('Check again');
  expect(screen.getByText('The setup no longer holds.')).toBeOnTheScreen();
});

test('a filled signal leads to its position', async () => {
  const { navigation } = await renderDetail({ state: 'filled', positionId: 'position-1' });
  await pressButtonAndWait('View position');
  expect(navigation.getCurrentRoute()?.params).toEqual({ positionId: 'position-1' });
});
