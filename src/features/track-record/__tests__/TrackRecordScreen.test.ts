import { act, fireEvent, screen } from '@testing-library/react-native';

import { useConnectivityStore } from '@/stores/connectivity-store';
import {
  createEmptyTrackRecord,
  createRealizedRecord,
  createTrackRecord,
} from '@test/factories/track-record';
import { respondNever, respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';

import { TrackRecordScreen } from '../TrackRecordScreen';

function renderUserResults(trackRecord = createTrackRecord()) {
  renderScreen(TrackRecordScreen, { routes: { 'GET /track-record': trackRecord } });
}

function renderFromProposal(trackRecord = createTrackRecord()) {
  renderScreen(TrackRecordScreen, {
    params: { setup: 'gap_up' },
    routes: { 'GET /track-record': trackRecord },
  });
}

test('shows realised results with the sample size of each figure', async () => {
  renderUserResults();

  const card = await screen.findByTestId('realized-paper');

  expect(card).toHaveTextContent(/PAPER\+\$412\.6038 closed trades/);
  expect(card).toHaveTextContent(/Win rate53%20 of 38/);
  expect(card).toHaveTextContent(/Average gain\+\$84\.3520 tradesAverage loss−\$70\.8018 trades/);
});

test('omits an inactive mode that has no trades', async () => {
  renderUserResults();

  await screen.findByTestId('realized-paper');

  expect(screen.queryByTestId('realized-live')).toBeNull();
});

test('shows each mode in its own card, the active one first', async () => {
  const realized = [createRealizedRecord(), createRealizedRecord({ mode: 'live' })];
  renderUserResults(createTrackRecord({ activeMode: 'live', realized }));

  const cards = await screen.findAllByTestId(/^realized-/);

  expect(cards[0]).toHaveTextContent(/LIVE/);
  expect(cards[1]).toHaveTextContent(/PAPER/);
});

test('labels the results of skipped proposals as hypothetical', async () => {
  renderUserResults();

  expect(await screen.findByTestId('decision-skipped')).toHaveTextContent(
    'Skipped47%30 of 64 ended ahead−$3.50 per $100 risked',
  );
  expect(screen.getByText('HYPOTHETICAL')).toBeVisible();
});

test('marks the setup of the proposal that opened the screen', async () => {
  renderFromProposal();

  expect(await screen.findByTestId('setup-gap_up')).toHaveTextContent(/THIS PROPOSAL/);
});

test('shows no rate for a setup with too little history', async () => {
  renderFromProposal();

  expect(await screen.findByTestId('setup-pullback')).toHaveTextContent(
    'Pullback in an uptrend17 of 30 resultsNot enough history',
  );
});

test('compares stated confidence with what happened', async () => {
  renderFromProposal();

  expect(await screen.findByTestId('calibration')).toHaveTextContent(
    /Said 52%54% of 210 aheadSaid 53–56%52% of 130 ahead/,
  );
});

test('draws no calibration chart without enough history', async () => {
  renderFromProposal(createEmptyTrackRecord());

  expect(await screen.findByTestId('calibration')).toHaveTextContent(/Not enough history0 of 30/);
});

test('says so when the backtest did not beat random entries', async () => {
  renderFromProposal();

  expect(await screen.findByTestId('backtest')).toHaveTextContent(/not measurably better/);
  expect(screen.getByText('BACKTESTED')).toBeVisible();
});

test('leads a user without results to the record of the engine', async () => {
  renderUserResults(createEmptyTrackRecord());

  fireEvent.press(await screen.findByRole('button', { name: 'See the engine’s record' }));

  expect(screen.getByText('Gap-up breakout')).toBeVisible();
});

test('shows a skeleton while loading', async () => {
  renderScreen(TrackRecordScreen, { routes: { 'GET /track-record': respondNever } });

  expect(await screen.findByTestId('skeleton')).toBeVisible();
});

test('loads the record on Retry after an error', async () => {
  const { api } = renderScreen(TrackRecordScreen, {
    routes: { 'GET /track-record': respondWithError(429, 'rate_limited', 'Wait a moment.') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setRoutes({ 'GET /track-record': createTrackRecord() });

  fireEvent.press(retryButton);

  expect(await screen.findByText('+$412.60')).toBeVisible();
});

test('keeps the record on screen while offline', async () => {
  renderUserResults();
  await screen.findByText('+$412.60');

  act(() => useConnectivityStore.setState({ isPhoneOnline: false }));

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('+$412.60')).toBeVisible();
});
