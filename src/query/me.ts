import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createTimeoutFetch, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';

import { DISCONNECT_TIMEOUT_MS } from './broker';
import { queryKeys } from './keys';

export function useMe() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.me, queryFn: () => unwrapResponse(api.GET('/me')) });
}

export function useUpdateMe<Changes extends Schemas['ProfileUpdate']>() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates are sent one at a time, so that the last tap on a switch decides its value.
    scope: { id: 'me' },
    mutationFn: (body: Changes) => unwrapResponse(api.PATCH('/me', { body })),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      // After a sign-out the cache is empty, and must stay so.
      queryClient.setQueryData(queryKeys.me, (cachedUser) => cachedUser && user);
    },
  });
}

export function useSignOut() {
  const api = useApi();
  const endSession = useSessionStore((state) => state.endSession);
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/auth/signout')),
    onSuccess: endSession,
  });
}

/** onSuccess also runs when a 401 for the deleted account has already unmounted the caller. */
export function useDeleteAccount(onSuccess: (result: Schemas['DeletionResult']) => void) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['AccountDeletionRequest']) =>
      unwrapResponse(
        api.POST('/me/deletion', { body, fetch: createTimeoutFetch(DISCONNECT_TIMEOUT_MS) }),
      ),
    onSuccess,
  });
}
