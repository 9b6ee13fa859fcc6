import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createTimeoutFetch, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

// Completing a connection makes several brokerage calls in sequence.
const COMPLETE_CONNECTION_TIMEOUT_MS = 30_000;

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
  return (
    data.connections.find(({ mode, status }) => mode === data.activeMode && status !== 'revoked') ??
    null
  );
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

export function useCompleteConnection() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { code: string; state: string }) =>
      unwrapResponse(
        api.POST('/broker/connect/complete', {
          body,
          fetch: createTimeoutFetch(COMPLETE_CONNECTION_TIMEOUT_MS),
        }),
      ),
    // After a timeout the server may still have stored the connection.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
