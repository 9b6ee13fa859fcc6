import { io } from 'socket.io-client';

import { publishSocketEvent, type SocketEventName } from './socket-events';

type SocketOptions = {
  baseUrl: string;
  token: string;
  onConnect: () => void;
  onConnectionLost: () => void;
};

const MAX_RECONNECT_DELAY_MS = 15_000;
const MAX_RECENT_MESSAGE_COUNT = 500;

/** The server delivers at least once, so a messageId can arrive twice. */
function createDuplicateDetector() {
  const recentMessageIds: unknown[] = [];
  return (messageId: unknown): boolean => {
    if (messageId === undefined) return false;
    if (recentMessageIds.includes(messageId)) return true;
    recentMessageIds.push(messageId);
    if (recentMessageIds.length > MAX_RECENT_MESSAGE_COUNT) recentMessageIds.shift();
    return false;
  };
}

/** Connects, reconnects with backoff and publishes each event once. Returns the close function. */
export function openSocket({ baseUrl, token, onConnect, onConnectionLost }: SocketOptions) {
  const isDuplicate = createDuplicateDetector();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const socket = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });

  function handleConnectionLoss() {
    onConnectionLost();
    // socket.io stops reconnecting once the server itself refuses or closes the connection.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), Math.random() * MAX_RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect', onConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.onAny((name: SocketEventName, payload: { messageId?: unknown }) => {
    if (!isDuplicate(payload.messageId)) publishSocketEvent(name, payload);
  });

  return function closeSocket(): void {
    clearTimeout(retryTimer);
    socket.removeAllListeners();
    socket.disconnect();
  };
}
