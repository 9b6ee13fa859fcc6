import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LimitChanges } from '@/query/limits';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { createLimitsResponse } from '@test/factories/limits';
import { respondNever, respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';

import { LimitsScreen } from '../LimitsScreen';

async function renderLimits(initialLimits: LimitChanges = {}) {
  const storedLimits = { ...initialLimits };
  const { api } = renderScreen(LimitsScreen, {
    routes: {
      'GET /limits': () => createLimitsResponse(storedLimits),
      'PATCH /limits': ({ body }) => createLimitsResponse(Object.assign(storedLimits, body)),
    },
  });
  await screen.findByText('Pause proposals');
  return { api, listUpdates: () => api.getRequests('PATCH /limits').map(({ body }) => body) };
}

function getPauseSwitch() {
  return screen.getByRole('switch', { name: 'Pause proposals' });
}

test('shows how much of each limit is used', async () => {
  await renderLimits();

  expect(screen.getByRole('progressbar', { name: '3 of 8 open' })).toBeVisible();
  expect(screen.getByRole('progressbar', { name: '$27.30 of $500.00 today' })).toBeVisible();
});

test('says what is withholding proposals', async () => {
  const block = { code: 'paused', message: 'You have paused proposals.' } as const;
  renderScreen(LimitsScreen, { routes: { 'GET /limits': createLimitsResponse({}, { block }) } });

  expect(await screen.findByText('You have paused proposals.')).toBeVisible();
});

test('sends only the limit that changed', async () => {
  const { listUpdates } = await renderLimits();

  fireEvent.press(getPauseSwitch());

  await waitFor(() => expect(listUpdates()).toEqual([{ isPaused: true }]));
});

test('changes the daily loss in steps of half a percent', async () => {
  const { listUpdates } = await renderLimits();

  await pressButton('Decrease Daily loss');

  expect(await screen.findByText('1.5%')).toBeVisible();
  expect(listUpdates()).toEqual([{ dailyLossFraction: 0.015 }]);
});

test('counts every tap while an earlier one is still being saved', async () => {
  const { api } = await renderLimits();
  api.setRoutes({ 'PATCH /limits': respondNever });

  await pressButton('Decrease Open positions');
  await screen.findByText('7');
  await pressButton('Decrease Open positions');

  expect(await screen.findByText('6')).toBeVisible();
});

test('restores the stored value and says so when a save fails', async () => {
  const { api } = await renderLimits();
  api.setRoutes({ 'PATCH /limits': respondWithError(429, 'rate_limited', 'Wait a moment.') });

  fireEvent.press(getPauseSwitch());

  expect(await screen.findByText('Your change wasn’t saved')).toBeOnTheScreen();
  await waitFor(() => expect(getPauseSwitch()).not.toBeChecked());
});

test('saves a schedule in the time zone of the phone', async () => {
  const { listUpdates } = await renderLimits();

  await pressButton(/All market hours/);
  fireEvent.press(screen.getByRole('radio', { name: 'Middle' }));
  await pressButton('Increase start time');
  await pressButton('Save');

  expect(await screen.findByText('12:00 PM to 1:45 PM')).toBeVisible();
  expect(listUpdates()).toEqual([
    { schedule: { startMinute: 720, endMinute: 825, timeZone: 'America/New_York' } },
  ]);
});

test('removes the schedule when all day is chosen', async () => {
  const { listUpdates } = await renderLimits({
    schedule: { startMinute: 720, endMinute: 825, timeZone: 'America/New_York' },
  });

  await pressButton(/Your hours/);
  fireEvent.press(screen.getByRole('radio', { name: 'All day' }));
  await pressButton('Save');

  await waitFor(() => expect(listUpdates()).toEqual([{ schedule: null }]));
});

test('converts a schedule from another time zone when it is edited', async () => {
  await renderLimits({
    schedule: { startMinute: 1080, endMinute: 1200, timeZone: 'Europe/Berlin' },
  });
  expect(screen.getByText('Berlin time')).toBeVisible();

  await pressButton(/6:00 PM to 8:00 PM/);
  await pressButton('Save');

  expect(await screen.findByText('12:00 PM to 2:00 PM')).toBeVisible();
});

test('mutes a symbol found by its company name', async () => {
  const { listUpdates } = await renderLimits({ mutedSymbols: ['AMD'] });

  await pressButton(/Mute a symbol/);
  fireEvent.changeText(screen.getByLabelText('Symbol or company'), 'tesla');
  await pressButton(/TSLA/);

  await waitFor(() => expect(listUpdates()).toEqual([{ mutedSymbols: ['AMD', 'TSLA'] }]));
});

test('explains a search without a match', async () => {
  await renderLimits();

  await pressButton(/Mute a symbol/);
  fireEvent.changeText(screen.getByLabelText('Symbol or company'), 'GME');

  expect(await screen.findByText(/Sayso doesn’t scan “GME”/)).toBeOnTheScreen();
});

test('unmutes a symbol', async () => {
  const { listUpdates } = await renderLimits({ mutedSymbols: ['AMD', 'TSLA'] });

  await pressButton('Unmute AMD');

  await waitFor(() => expect(listUpdates()).toEqual([{ mutedSymbols: ['TSLA'] }]));
});

test('disables the controls while offline', async () => {
  await renderLimits();

  act(() => useConnectivityStore.setState({ isPhoneOnline: false }));

  expect(screen.getByText('Offline')).toBeVisible();
  expect(getPauseSwitch()).toBeDisabled();
});

test('shows a skeleton while loading', async () => {
  renderScreen(LimitsScreen, { routes: { 'GET /limits': respondNever } });

  expect(await screen.findByTestId('skeleton')).toBeVisible();
});

test('offers Retry when the limits cannot be loaded', async () => {
  renderScreen(LimitsScreen, {
    routes: { 'GET /limits': respondWithError(429, 'rate_limited', 'Wait a moment.') },
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
