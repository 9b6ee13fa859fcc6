import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';

import { queryKeys } from './keys';

export type Limits = Schemas['LimitValues'];
export type LimitChanges = Partial<Limits>;
export type Schedule = Schemas['ScheduleResponse'];

export function useLimits() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.limits,
    queryFn: () => unwrapResponse(api.GET('/limits')),
    // Usage changes with every fill and exit.
    staleTime: 0,
  });
}

export function useUpdateLimits() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.limits,
    // Updates are sent one at a time, so that the last tap on a stepper decides its value.
    scope: { id: 'limits' },
    mutationFn: (body: LimitChanges) => unwrapResponse(api.PATCH('/limits', { body })),
    async onSuccess(response) {
      await queryClient.cancelQueries({ queryKey: queryKeys.limits });
      // After a sign-out the cache is empty, and must stay so.
      queryClient.setQueryData(queryKeys.limits, (cachedResponse) => cachedResponse && response);
      void queryClient.invalidateQueries({ queryKey: queryKeys.signals.all });
    },
    // A request that timed out may have been applied.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.limits }),
  });
}

/** The changes that the server has yet to confirm, merged in the order they were made. */
export function usePendingLimitChanges(): LimitChanges {
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKeys.limits, status: 'pending' },
    select: (mutation) => mutation.state.variables as LimitChanges,
  });
  return pendingChanges.reduce((merged, changes) => ({ ...merged, ...changes }), {});
}
