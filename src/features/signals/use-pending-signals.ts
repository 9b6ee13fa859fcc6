import { useSyncExternalStore } from 'react';

import { type Signal, useDecisionAttempts, useSignalFeed } from '@/query/signals';
import { getServerTime } from '@/stores/server-clock-store';

const EXPIRY_CHECK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the signals that can still be decided. Re-renders the caller only when one expires. */
export function useDecidableSignals(signals: Signal[]): Signal[] {
  const pendingSignals = signals.filter(({ state }) => state === 'pending');
  const expiryTimes = pendingSignals.map(({ expiresAt }) => Date.parse(expiresAt));
  const nextExpiryTime = useSyncExternalStore(subscribeToClock, () =>
    Math.min(...expiryTimes.filter((expiryTime) => expiryTime > getServerTime())),
  );
  return pendingSignals.filter(({ expiresAt }) => Date.parse(expiresAt) >= nextExpiryTime);
}

/** The card stack, top first. A signal leaves it while its decision request is in flight. */
export function usePendingSignals(): Signal[] {
  const { data: feed } = useSignalFeed();
  const attempts = useDecisionAttempts();
  return useDecidableSignals(feed?.signals ?? []).filter(
    ({ id }) => !attempts.some(({ signal, isPending }) => isPending && signal.id === id),
  );
}
