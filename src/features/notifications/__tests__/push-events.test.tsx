import { act, screen, waitFor } from '@testing-library/react-native';

import { useMe } from '@/query/me';
import type { Push } from '@/services/push';
import { advanceTime } from '@test/device-events';
import { createSignal } from '@test/factories/signals';
import { createIdlePush } from '@test/fake-push';
import { renderApp } from '@test/render-app';
import { renderScreen } from '@test/render-screen';

import { usePushEvents } from '../use-push-events';

function EventsScreen() {
  useMe();
  usePushEvents();
  return null;
}

async function renderEvents() {
  const onOpen = jest.fn().mockReturnValue(() => {});
  const onReceive = jest.fn().mockReturnValue(() => {});
  const result = renderScreen(EventsScreen, {
    services: { push: { ...createIdlePush(), onOpen, onReceive } },
  });
  await advanceTime(0);
  return { ...result, openPush: onOpen.mock.lastCall[0], receivePush: onReceive.mock.lastCall[0] };
}

it.each([
  ['signal', { name: 'SignalDetail', params: { signalId: 'id-1' } }],
  ['fill', { name: 'PositionDetail', params: { positionId: 'id-1' } }],
  ['exit', { name: 'PositionDetail', params: { positionId: 'id-1' } }],
  ['position', { name: 'PositionDetail', params: { positionId: 'id-1' } }],
  ['connection', { name: 'Settings' }],
  ['plan', { name: 'Plans' }],
])('opens the screen of a tapped %s push', async (type, expectedRoute) => {
  const { navigation, openPush } = await renderEvents();

  act(() => openPush({ type, refId: 'id-1' }));

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('refetches when a push arrives in the foreground', async () => {
  const { api, receivePush } = await renderEvents();

  receivePush({ type: 'plan', refId: 'id-1' });

  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
});

it('opens the proposal whose push launched the app', async () => {
  const onOpen: Push['onOpen'] = (listener) => {
    listener({ type: 'signal', refId: 'signal-1' });
    return () => {};
  };

  renderApp({
    services: { push: { ...createIdlePush(), onOpen } },
    routes: { 'GET /signals/signal-1': createSignal({ id: 'signal-1', symbol: 'AMD', qty: 15 }) },
  });

  expect(await screen.findByText('Buy 15 AMD')).toBeOnTheScreen();
});
