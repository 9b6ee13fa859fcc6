import { useEffect, useState } from 'react';

import { syncServerClock } from '@/stores/server-clock-store';

import { callControlApi } from '../control-api';

export type DevState = {
  time: string;
  isMarketOpen: boolean;
  market: 'synthetic' | 'replay';
  fillsOnDemand: boolean;
  heldSymbols: string[];
  testLogins: { email: string; password: string; plan: string }[];
};

const POLL_INTERVAL_MS = 1_000;

/** Also keeps countdowns on the dev clock, which can jump between two API responses. */
export function useDevState(): DevState | null {
  const [devState, setDevState] = useState<DevState | null>(null);

  // Not a query, because the app persists its query cache and clears it on sign-out.
  useEffect(() => {
    const timer = setInterval(() => {
      callControlApi<DevState>('/dev/state').then(
        (nextState) => {
          syncServerClock(nextState.time);
          setDevState(nextState);
        },
        () => setDevState(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return devState;
}
