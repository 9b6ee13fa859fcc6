import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createTimeoutFetch, unwrapResponse } from '@/api/client';
import type { Schemas, TradingMode } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

// Completing a connection makes several brokerage calls in sequence.
const COMPLETE_CONNECTION_TIMEOUT_MS = 30_000;
// Disconnecting first waits for the brokerage to confirm each stop and to revoke the token.
export const DISCONNECT_TIMEOUT_MS = 45_000;

export function useBrokerConnections() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.broker.connections,
    queryFn: () => unwrapResponse(api.GET('/broker/connections')),
  });
}

/** The active mode's connection: null if it has none, and undefined until that is known. */
export function useActiveConnection() {
  const { data } = useBrokerConnections();
  if (!data) return undefined;
  return data.connections.find(({ mode }) => mode === data.activeMode) ?? null;
}

export function useBrokerAccount() {
  const api = useApi();
  const connection = useActiveConnection();
  return useQuery({
    queryKey: queryKeys.broker.account,
    queryFn: () => unwrapResponse(api.GET('/broker/account')),
    enabled: Boolean(connection),
  });
}

export function useEquityHistory(connection: Schemas['BrokerageAccount']) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.broker.equityHistory, connection.connectionId],
    queryFn: () => unwrapResponse(api.GET('/broker/equity-history')),
    enabled: connection.status === 'connected',
  });
}

/** The previous mode's figures must never appear under the new mode's badge. */
function resetModeQueries(queryClient: QueryClient): void {
  const { broker, events, positions, signals } = queryKeys;
  const modeKeys = [broker.account, broker.equityHistory, events.all, positions.all, signals.all];
  for (const queryKey of modeKeys) void queryClient.resetQueries({ queryKey });
}

export function useCompleteConnection() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['CompleteConnectRequest']) =>
      unwrapResponse(
        api.POST('/broker/connect/complete', {
          body,
          fetch: createTimeoutFetch(COMPLETE_CONNECTION_TIMEOUT_MS),
        }),
      ),
    onSuccess() {
      // Connecting can change the active mode, so the badge stays hidden until it is known.
      void queryClient.resetQueries({ queryKey: queryKeys.broker.connections });
      resetModeQueries(queryClient);
    },
    // After a timeout the server may still have stored the connection.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useSwitchMode() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ModeRequest']) => unwrapResponse(api.PUT('/broker/mode', { body })),
    onSuccess(connections) {
      queryClient.setQueryData(queryKeys.broker.connections, connections);
      resetModeQueries(queryClient);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useDisconnectBrokerage() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (mode: TradingMode) =>
      unwrapResponse(
        api.DELETE('/broker', {
          params: { query: { mode } },
          fetch: createTimeoutFetch(DISCONNECT_TIMEOUT_MS),
        }),
      ),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
