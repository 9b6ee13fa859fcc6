import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from './types';

export type SocketPayloads = Schemas['SocketEvents'];
export type SocketEventName = keyof SocketPayloads;

type Listener = (name: SocketEventName, payload: unknown) => void;

// Listeners live here, not on the socket, because each foreground opens a new socket.
const listeners = new Set<Listener>();

export function publishSocketEvent(name: SocketEventName, payload: unknown): void {
  listeners.forEach((listener) => listener(name, payload));
}

/** Returns the unsubscribe function. */
export function subscribeToSocketEvents(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  onEvent: (payload: SocketPayloads[Name]) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(
    () =>
      subscribeToSocketEvents((eventName, payload) => {
        if (eventName === name) handleEvent(payload as SocketPayloads[Name]);
      }),
    [name],
  );
}
