import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { queryKeys } from './keys';
import { useConnectivity } from './use-connectivity';

const PROBE_INTERVAL_MS = 5_000;

/** Polls while the server or brokerage is down, then refetches everything. */
export function useOutageRecovery(): void {
  const queryClient = useQueryClient();
  const { unreachable } = useConnectivity();
  const hadOutageRef = useRef(false);

  useEffect(() => {
    if (hadOutageRef.current && unreachable === null) void queryClient.invalidateQueries();
    hadOutageRef.current = unreachable === 'server' || unreachable === 'brokerage';
    if (!hadOutageRef.current) return;

    const timer = setInterval(() => {
      // Reading the account makes the server try the brokerage again.
      for (const queryKey of [queryKeys.broker.connections, queryKeys.broker.account]) {
        void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, unreachable]);
}
