import { advanceTime } from '@test/device-events';
import { createPosition } from '@test/factories/positions';
import { respondNever, respondWithError, type Routes } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButtonAndWait } from '@test/screen-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PositionDetail } from '@/query/positions';
import { useConnectivityStore } from '@/stores/connectivity-store';

import { PositionDetailScreen } from '../PositionDetailScreen';

const CLOSE_ROUTE = 'POST /positions/aapl/close';
const CLOSED_MARKET = { isOpen: false, nextOpenAt: '2027-01-13T14:30:00Z', closesAt: null };

async function renderDetail(overrides: Partial<PositionDetail> = {}, routes: Routes = {}) {
  const result = renderScreen(PositionDetailScreen, {
    params: { positionId: 'aapl' },
    routes: {
      'GET /positions/aapl': createPosition(overrides),
      'GET /positions/aapl/price-history': {
        points: [{ at: '2027-01-12T15:00:00Z', price: '241.10' }],
      },
      [CLOSE_ROUTE]: respondNever,
      ...routes,
    },
  });
  await advanceTime(10);
  return result;
}

test('choosing a range loads its prices', async () => {
  const { api } = await renderDetail();
  fireEvent.press(screen.getByRole('radio', { name: '1W' }));
  await advanceTime(10);
  expect(api.getRequests('GET /positions/aapl/price-history').at(-1)?.query).toEqual({
    range: '1w',
  });
});

test('Close Position sends nothing until it is confirmed', async () => {
  const { api } = await renderDetail();
  await pressButtonAndWait('Close Position');
  expect(screen.getByText('Sell 10 AAPL?')).toBeOnTheScreen();
  expect(api.getRequests(CLOSE_ROUTE)).toEqual([]);
});

test('the close confirmation shows the value and the P/L of the sale', async () => {
  await renderDetail();
  await pressButtonAndWait('Close Position');
  expect(screen.getByTestId('sale-estimate')).toHaveTextContent(
    'Market value$2,453.20Estimated P/L+$42.20',
  );
});

test('a position without a working stop shows no stop level and no result at the stop', async () => {
  await renderDetail({ protection: 'unprotected' });
  await screen.findByTestId('price-chart');
  expect(screen.queryByText('Stop $235.20')).toBeNull();
  expect(screen.queryByText('−$59.00')).toBeNull();
});

test('a double tap on the confirmation sends one close request', async () => {
  const { api } = await renderDetail();
  await pressButtonAndWait('Close Position');
  await pressButtonAndWait('Sell now');
  await pressButtonAndWait('Sell now');
  expect(api.getRequests(CLOSE_ROUTE)).toHaveLength(1);
});

test('after hours the confirmation says when the sale will happen', async () => {
  await renderDetail({ market: CLOSED_MARKET });
  await pressButtonAndWait('Close Position');
  expect(screen.getByText(/when it opens tomorrow at 9:30 AM/)).toBeOnTheScreen();
});

test('a refused close shows its reason in the confirmation', async () => {
  await renderDetail(
    {},
    { [CLOSE_ROUTE]: respondWithError(409, 'position_closed', 'Already closed.') },
  );
  await pressButtonAndWait('Close Position');
  await pressButtonAndWait('Sell now');
  expect(screen.getByTestId('confirm-dialog')).toHaveTextContent(/Already closed/);
});

test('Close Position is disabled while the phone is offline', async () => {
  await renderDetail();
  act(() => useConnectivityStore.setState({ isPhoneOnline: false }));
  expect(screen.getByRole('button', { name: 'Close Position' })).toBeDisabled();
});

test('a forced sale that a suspected split holds back can be confirmed by the user', async () => {
  await renderDetail({
    closeRequestedAt: '2027-01-12T15:00:00Z',
    alert: { code: 'split_suspected', title: 'AAPL may have split', message: 'Check it.' },
  });
  expect(screen.getByRole('button', { name: 'Close Position' })).toBeEnabled();
});

test('a locked protective exit leads to Plans', async () => {
  const { navigation } = await renderDetail({ canTrail: false });
  await pressButtonAndWait(/Protective exit/);
  expect(navigation.getCurrentRoute()?.name).toBe('Plans');
});

test('the protective exit switches back when saving fails', async () => {
  await renderDetail(
    {},
    { 'PATCH /positions/aapl': respondWithError(409, 'conflict', 'Try again.') },
  );
  fireEvent.press(screen.getByRole('switch', { name: 'Protective exit' }));
  await advanceTime(10);
  expect(screen.getByRole('switch', { name: 'Protective exit' })).toBeChecked();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Try again/);
});

test('a refused stop price stays in its field beside the reason', async () => {
  const message = 'A stop only moves up. Enter more than $235.20.';
  await renderDetail(
    {},
    {
      'PUT /positions/aapl/stop': respondWithError(422, 'invalid_stop_price', message, {
        fields: { stopPrice: message },
      }),
    },
  );
  await pressButtonAndWait(/Raise stop/);
  fireEvent.changeText(screen.getByLabelText('New stop price'), '230');
  await pressButtonAndWait('Raise stop');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('New stop price')).toHaveDisplayValue('230');
});

test('a disconnected position offers no order', async () => {
  await renderDetail({ isReadOnly: true, protection: 'unmonitored' });
  expect(screen.getByRole('button', { name: 'Reconnect brokerage' })).toBeOnTheScreen();
  expect(screen.queryByText(/Close Position|Raise stop|Protective exit/)).toBeNull();
});

test('a closed position shows its exit reason and realised P/L', async () => {
  await renderDetail({ state: 'closed', exitReason: 'stop_triggered', realizedPl: '-59.00' });
  expect(screen.getByText('Stop triggered')).toBeOnTheScreen();
  expect(screen.getByText('−$59.00')).toBeOnTheScreen();
});
