import { useActiveConnection } from '@/query/broker';
import type { Decision, Signal } from '@/query/signals';
import { useConnectivity } from '@/query/use-connectivity';

export type AllowedDecisions = Record<Decision, boolean>;

export function useAllowedDecisions(signal: Signal | undefined): AllowedDecisions {
  const { isOffline } = useConnectivity();
  const connection = useActiveConnection();
  if (!signal || isOffline) return { approve: false, skip: false };
  return { approve: connection?.status === 'connected' && !signal.isSample, skip: true };
}
