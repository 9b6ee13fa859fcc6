import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/query/keys';
import { useCanReachServer } from '@/query/use-can-reach-server';

const POLL_INTERVAL_MS = 30_000;

/** Equity moves with prices and has no socket event, so it is polled while it is on screen. */
export function useAccountPolling(): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const canReachServer = useCanReachServer();

  useEffect(() => {
    if (!isFocused || !canReachServer) return;
    const refetchAccount = () =>
      void queryClient.refetchQueries(
        { queryKey: queryKeys.broker.all, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    refetchAccount();
    const timer = setInterval(refetchAccount, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canReachServer, isFocused, queryClient]);
}
