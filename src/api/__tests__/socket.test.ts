import { getLatestSocket } from '@test/fake-socket';

import { openSocket } from '../socket';
import { subscribeToSocketEvents } from '../socket-events';

function openTestSocket() {
  const closeSocket = openSocket({
    baseUrl: 'https://api.sayso.test',
    token: 'session-token',
    onConnect: jest.fn(),
    onConnectionLost: jest.fn(),
  });
  return { closeSocket, socket: getLatestSocket() };
}

function closeFromServer(socket) {
  socket.active = false;
  socket.emit('disconnect', 'io server disconnect');
}

test('authenticates with the session token', () => {
  const { socket } = openTestSocket();

  expect(socket.options).toMatchObject({ auth: { token: 'session-token' } });
});

test('publishes a redelivered message once', () => {
  const { socket } = openTestSocket();
  const listener = jest.fn();
  subscribeToSocketEvents(listener);

  socket.sendServerEvent('signal:new', { messageId: 'message-1', signalId: 'signal-1' });
  socket.sendServerEvent('signal:new', { messageId: 'message-1', signalId: 'signal-1' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('publishes every price update', () => {
  const { socket } = openTestSocket();
  const listener = jest.fn();
  subscribeToSocketEvents(listener);

  socket.sendServerEvent('price:update', { prices: { NVDA: '187.42' } });
  socket.sendServerEvent('price:update', { prices: { NVDA: '187.45' } });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reconnects within 15 seconds after the server closes the connection', () => {
  const { socket } = openTestSocket();

  closeFromServer(socket);
  jest.advanceTimersByTime(15_000);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('cancels a scheduled reconnection when it is closed', () => {
  const { socket, closeSocket } = openTestSocket();
  closeFromServer(socket);

  closeSocket();
  jest.advanceTimersByTime(15_000);

  expect(socket.connect).not.toHaveBeenCalled();
});
