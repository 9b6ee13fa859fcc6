import { advanceTime } from '@test/device-events';
import { createPosition, createPositionList } from '@test/factories/positions';
import { failWithNetworkError, type RecordedRequest, respondWithError } from '@test/fake-api';
import { listRerenderedTexts } from '@test/list-rerendered-texts';
import { renderScreen } from '@test/render-screen';
import { pressButtonAndWait, pullToRefresh } from '@test/screen-actions';
import { act, screen } from '@testing-library/react-native';

import { usePriceStore } from '@/stores/price-store';

import { PositionsScreen } from '../PositionsScreen';

const LOSING_POSITION = createPosition({
  symbol: 'JPM',
  qty: 9,
  avgEntry: '268.75',
  lastPrice: '267.59',
  stopPrice: '262.10',
});
const TWO_POSITIONS = createPositionList([createPosition(), LOSING_POSITION]);

async function renderPositions(response: object = TWO_POSITIONS) {
  const result = renderScreen(PositionsScreen, { routes: { 'GET /positions': response } });
  await advanceTime(10);
  return result;
}

test('a row shows the quantity, entry, stop, last price and signed P/L', async () => {
  await renderPositions();
  expect(screen.getByTestId('position-JPM')).toHaveTextContent(
    'JPM9 at $268.75Stop $262.10$267.59−$10.44',
  );
});

test('a price tick renders only its row and the total', async () => {
  await renderPositions();
  const texts = await listRerenderedTexts(() =>
    act(() => usePriceStore.setState({ prices: { AAPL: '246.10' } })),
  );
  expect(texts).toEqual([
    'Unrealised P/L',
    '+$39.56',
    'AAPL',
    '10 at $241.10',
    'Stop $235.20',
    '$246.10',
    '+$50.00',
  ]);
});

test('the summary says when the stops were last confirmed', async () => {
  await renderPositions();
  expect(screen.getByText('All 2 positions have a working stop')).toBeOnTheScreen();
  expect(screen.getByText('Checked with your brokerage 4 s ago')).toBeOnTheScreen();
});

test.each([
  [{ protection: 'unprotected' }, '1 position needs your attention'],
  [{ protection: 'pending' }, '1 of 2 stops confirmed'],
  [{ protection: 'unmonitored', isReadOnly: true }, 'Brokerage not connected'],
] as const)('the summary does not claim protection for %j', async (overrides, expected) => {
  await renderPositions(createPositionList([createPosition(overrides), LOSING_POSITION]));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a row without a working stop shows no stop price', async () => {
  await renderPositions(createPositionList([createPosition({ protection: 'unprotected' })]));
  expect(screen.getByTestId('position-AAPL')).toHaveTextContent(
    'AAPL10 at $241.10No stop$245.32+$42.20',
  );
});

test('the summary of read-only positions opens Connect Brokerage for their mode', async () => {
  const position = createPosition({ protection: 'unmonitored', isReadOnly: true });
  const { navigation } = await renderPositions(createPositionList([position], { mode: 'live' }));
  await pressButtonAndWait(/Brokerage not connected/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ConnectBrokerage',
    params: { mode: 'live' },
  });
});

test('positions of the other mode open under their own badge', async () => {
  await renderPositions(({ query }: RecordedRequest) =>
    query.mode === 'live'
      ? { ...TWO_POSITIONS, mode: 'live' }
      : createPositionList([], { otherModeOpenCount: 2 }),
  );
  await pressButtonAndWait(/2 live positions open/);
  expect(screen.getByText('LIVE')).toBeOnTheScreen();
  expect(screen.getByText('JPM')).toBeOnTheScreen();
});

test('pull to refresh loads new positions', async () => {
  const { api } = await renderPositions(createPositionList());
  api.setRoutes({ 'GET /positions': TWO_POSITIONS });
  await pullToRefresh();
  expect(screen.getByText('JPM')).toBeOnTheScreen();
});

test('an unreachable server leaves the cached list under the offline banner', async () => {
  const { api } = await renderPositions();
  api.setRoutes({ 'GET /positions': failWithNetworkError });
  await pullToRefresh();
  await advanceTime(2_000);
  expect(screen.getByTestId('offline-banner')).toHaveTextContent(/Offline · last updated 10:30 AM/);
  expect(screen.getByText('JPM')).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  const { api } = await renderPositions(respondWithError(429, 'rate_limited', 'Try again soon.'));
  api.setRoutes({ 'GET /positions': TWO_POSITIONS });
  await pressButtonAndWait('Retry');
  expect(screen.getByText('JPM')).toBeOnTheScreen();
});
