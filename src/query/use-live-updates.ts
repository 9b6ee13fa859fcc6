import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openSocket } from '@/api/socket';
import { type SocketEventName, subscribeToSocketEvents, useSocketEvent } from '@/api/socket-events';
import { useServices } from '@/services/services-context';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { usePriceStore } from '@/stores/price-store';
import { useSessionStore } from '@/stores/session-store';

import { queryKeys } from './keys';

const { activity, broker, events, positions, signals, trackRecord } = queryKeys;
const EVERY_QUERY: QueryKey = [];

const STALE_KEYS_BY_EVENT: Partial<Record<SocketEventName, QueryKey[]>> = {
  'signal:new': [signals.all, events.all],
  'signal:update': [signals.all, events.all, activity.all],
  'position:update': [positions.all, events.all, broker.account],
  exit: [positions.all, events.all, broker.all, signals.all, trackRecord],
  'account:update': [EVERY_QUERY],
};

/** Invalidation joins a first load in flight, whose response can predate the change. */
async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const firstLoadCount = queryClient.isFetching({
    queryKey,
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  if (firstLoadCount > 0) await queryClient.invalidateQueries({ queryKey });
}

/** Keeps the cache current from the socket while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const { apiBaseUrl } = useServices();
  const token = useSessionStore((state) => state.token);
  const canConnect = useConnectivityStore((state) => state.isPhoneOnline && state.isForeground);

  useEffect(() => {
    if (!token || !canConnect) return;
    const clearPrices = () => usePriceStore.setState({ prices: {} });
    const closeSocket = openSocket({
      baseUrl: apiBaseUrl,
      token,
      // Events sent while the socket was disconnected are not replayed.
      onConnect: () => void refreshQueries(queryClient, EVERY_QUERY),
      onConnectionLost() {
        clearPrices();
        // The response distinguishes an unreachable server from a revoked session.
        void queryClient.refetchQueries({ queryKey: broker.connections }, { cancelRefetch: false });
      },
    });
    return () => {
      closeSocket();
      clearPrices();
    };
  }, [apiBaseUrl, canConnect, queryClient, token]);

  useEffect(
    () =>
      subscribeToSocketEvents((name) => {
        for (const queryKey of STALE_KEYS_BY_EVENT[name] ?? []) {
          void refreshQueries(queryClient, queryKey);
        }
      }),
    [queryClient],
  );

  useSocketEvent('price:update', ({ prices }) => usePriceStore.setState({ prices }));
}
