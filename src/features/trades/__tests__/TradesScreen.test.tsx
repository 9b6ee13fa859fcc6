import { createUser } from '@test/factories/account';
import { createEvent, createEventPage } from '@test/factories/events';
import { respondWithError } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { pressButton } from '@test/screen-actions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TradesScreen } from '../TradesScreen';

function renderTrades(routes = {}) {
  return renderScreen(TradesScreen, { routes: { 'GET /events': createEventPage(), ...routes } });
}

async function renderLoadedTrades(routes = {}) {
  const result = renderTrades(routes);
  await screen.findByText('PAPER');
  await screen.findByText('Proposed AMD');
  return result;
}

test('an empty log says that nothing is logged', async () => {
  renderTrades({ 'GET /events': createEventPage([]) });

  expect(await screen.findByText('Nothing logged yet.')).toBeOnTheScreen();
});

test('an event after midnight UTC is grouped under the local day', async () => {
  await renderLoadedTrades({
    'GET /events': createEventPage([createEvent({ at: '2027-01-12T02:00:00Z' })]),
  });

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('a filter is sent to the server', async () => {
  const { api } = await renderLoadedTrades();

  fireEvent.press(screen.getByRole('radio', { name: 'Exits' }));

  await waitFor(() => expect(api.getRequests('GET /events').at(-1).query.filter).toBe('exits'));
});

test('a date range is sent as local midnights', async () => {
  const { api } = await renderLoadedTrades();

  await pressButton('Date range');
  await pressButton(/Last 7 days/);

  await waitFor(() =>
    expect(api.getRequests('GET /events').at(-1).query).toMatchObject({
      from: '2027-01-06T05:00:00.000Z',
      to: '2027-01-13T05:00:00.000Z',
    }),
  );
});

test('reaching the end of the list loads the next page', async () => {
  const secondPage = createEventPage([createEvent({ id: 2, summary: 'Skipped META' })]);
  await renderLoadedTrades({
    'GET /events': ({ query }) => (query.cursor ? secondPage : createEventPage(undefined, 1)),
  });

  fireEvent(screen.getByTestId('event-list'), 'endReached');

  expect(await screen.findByText('Skipped META')).toBeOnTheScreen();
});

test('pull to refresh shows new events', async () => {
  const { api } = await renderLoadedTrades();
  api.setRoutes({ 'GET /events': createEventPage([createEvent({ summary: 'Skipped META' })]) });

  await act(() => screen.getByTestId('event-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Skipped META')).toBeOnTheScreen();
});

test('a row opens the detail of its event', async () => {
  const { navigation } = await renderLoadedTrades();

  await pressButton(/Proposed AMD/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 1 },
  });
});

describe('export', () => {
  const proUser = createUser({ plan: 'traderPro', capabilities: { historyExport: true } });

  test('leads to Plans below Trader Pro', async () => {
    const { navigation } = await renderLoadedTrades();

    await pressButton('Export history');
    await pressButton('See plans');

    expect(navigation.getCurrentRoute().name).toBe('Plans');
  });

  test('shares the downloaded bytes', async () => {
    const headers = { 'X-Server-Time': new Date().toISOString() };
    const { services } = await renderLoadedTrades({
      'GET /me': proUser,
      'GET /events/export': () => new Response('a,b', { headers }),
    });

    await pressButton('Export history');

    await waitFor(() => expect(services.files.shareCsv).toHaveBeenCalled());
    expect([...services.files.shareCsv.mock.calls[0][1]]).toEqual([97, 44, 98]);
  });

  test('shares nothing when the download breaks off', async () => {
    // Android's fetch reports the failure on the stream only.
    const response = new Response('a,', { headers: { 'X-Server-Time': new Date().toISOString() } });
    const body = new ReadableStream({ pull: (controller) => controller.error(new Error('Reset')) });
    const { services } = await renderLoadedTrades({
      'GET /me': proUser,
      'GET /events/export': () => Object.defineProperty(response, 'body', { value: body }),
    });

    await pressButton('Export history');

    await screen.findByText('Couldn’t export your history');
    expect(services.files.shareCsv).not.toHaveBeenCalled();
  });

  test('shows why it failed', async () => {
    await renderLoadedTrades({
      'GET /me': proUser,
      'GET /events/export': respondWithError(429, 'rate_limited', 'Too many attempts.'),
    });

    await pressButton('Export history');

    expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
  });
});
