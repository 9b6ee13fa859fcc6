import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

// Smaller corrections are network jitter, and applying them would make countdowns stutter.
const MIN_CORRECTION_MS = 1_000;

/** Server time minus device time. Persisted so that cached countdowns are right while offline. */
export const useServerClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'server-clock',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

/** Returns the server's current time in epoch milliseconds. */
export function getServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

export function syncServerClock(serverTimestamp: string): void {
  const serverTimeMs = Date.parse(serverTimestamp);
  if (Math.abs(serverTimeMs - getServerTime()) >= MIN_CORRECTION_MS) {
    useServerClockStore.setState({ offsetMs: serverTimeMs - Date.now() });
  }
}
