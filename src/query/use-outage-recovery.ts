import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { queryKeys } from './keys';
import { useConnectivity } from './use-connectivity';

const PROBE_INTERVAL_MS = 5_000;

/** Polls while the server or brokerage is down, then refetches everything. */
export function useOutageRecovery(): void {
  const queryClient = useQueryClient();
  const { unreachable } = useConnectivity();
  // Refetching after a shorter outage would loop without delay while a single endpoint fails.
  const hasProbedRef = useRef(false);

  useEffect(() => {
    if (hasProbedRef.current && unreachable === null) void queryClient.invalidateQueries();
    hasProbedRef.current = false;
    if (unreachable !== 'server' && unreachable !== 'brokerage') return;

    const timer = setInterval(() => {
      hasProbedRef.current = true;
      // Reading the account makes the server try the brokerage again.
      for (const queryKey of [queryKeys.broker.connections, queryKeys.broker.account]) {
        void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, unreachable]);
}
