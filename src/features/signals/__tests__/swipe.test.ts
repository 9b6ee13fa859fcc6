import { advanceTime } from '@test/device-events';
import { createConnectionList } from '@test/factories/account';
import { createSignal } from '@test/factories/signals';
import { listRerenderedTexts } from '@test/list-rerendered-texts';
import { pressButtonAndWait } from '@test/screen-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';

import { useConnectivityStore } from '@/stores/connectivity-store';
import { usePriceStore } from '@/stores/price-store';

import {
  APPROVE_ROUTE,
  dragCard,
  renderSignals,
  SKIP_ROUTE,
  waitForInputLock,
} from './render-signals';

test('a swipe right past the threshold approves the quantity on the card', async () => {
  const { api } = await renderSignals();
  await dragCard(265);
  expect(api.getRequests(APPROVE_ROUTE).map(({ body }) => body)).toEqual([
    { qty: 13, liveConfirmed: false },
  ]);
});

test('a swipe left past the threshold skips', async () => {
  const { api } = await renderSignals();
  await dragCard(-265);
  expect(api.getRequests(SKIP_ROUTE)).toHaveLength(1);
});

test('a swipe short of the threshold decides nothing', async () => {
  const { api } = await renderSignals();
  await dragCard(260);
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test('a swipe that the system cancels decides nothing', async () => {
  const { api } = await renderSignals();
  await dragCard(400, State.CANCELLED);
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test('crossing the threshold plays one haptic', async () => {
  await renderSignals();
  const playImpact = jest.spyOn(Haptics, 'impactAsync');
  await dragCard(400);
  expect(playImpact).toHaveBeenCalledTimes(1);
});

test('the accessibility action approves as a swipe does', async () => {
  const { api } = await renderSignals();
  fireEvent(screen.getByTestId('signal-summary'), 'accessibilityAction', {
    nativeEvent: { actionName: 'approve' },
  });
  await advanceTime(10);
  expect(api.getRequests(APPROVE_ROUTE)).toHaveLength(1);
});

test('a double tap on Approve sends one request', async () => {
  const { api } = await renderSignals();
  await pressButtonAndWait('Approve');
  await pressButtonAndWait('Approve');
  expect(api.getRequests(APPROVE_ROUTE)).toHaveLength(1);
});

test('the next card ignores input during its first 400 ms', async () => {
  const { api } = await renderSignals();
  await pressButtonAndWait('Skip');
  await advanceTime(260);
  await advanceTime(350);

  await pressButtonAndWait('Approve');
  await dragCard(400);

  expect(screen.getByText('AMD')).toBeOnTheScreen();
  expect(api.getRequests('POST /signals/amd/approve')).toEqual([]);
});

test('the next card can be decided while the first request is in flight', async () => {
  const { api } = await renderSignals();
  await pressButtonAndWait('Skip');
  await waitForInputLock();
  await dragCard(400);
  expect(api.getRequests('POST /signals/amd/approve')).toHaveLength(1);
});

test('swipes are blocked while offline', async () => {
  const { api } = await renderSignals();
  act(() => useConnectivityStore.setState({ isPhoneOnline: false }));
  // The gesture handler applies a new configuration asynchronously.
  await advanceTime(10);
  await dragCard(400);
  await dragCard(-400);
  expect([...api.getRequests(APPROVE_ROUTE), ...api.getRequests(SKIP_ROUTE)]).toEqual([]);
});

test('a swipe right does not approve without a brokerage', async () => {
  const { api } = await renderSignals(
    { signals: [createSignal({ isSample: true })] },
    { 'GET /broker/connections': createConnectionList([]) },
  );
  await dragCard(400);
  expect(api.getRequests(APPROVE_ROUTE)).toEqual([]);
});

test('a drag renders nothing', async () => {
  await renderSignals();
  expect(await listRerenderedTexts(() => dragCard(400, State.CANCELLED))).toEqual([]);
});

test('the countdown renders only itself', async () => {
  await renderSignals();
  expect(await listRerenderedTexts(() => advanceTime(1_000))).toEqual(['4:11']);
});

test('a price tick renders only the entry figure', async () => {
  await renderSignals();
  const texts = await listRerenderedTexts(() =>
    act(() => usePriceStore.setState({ prices: { NVDA: '187.60' } })),
  );
  expect(texts).toEqual(['Entry', '$187.42', 'now $187.60']);
});
