import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createTimeoutFetch, unwrapResponse } from '@/api/client';
import type { StorePurchase } from '@/services/billing';
import { useApi, useServices } from '@/services/services-context';

import { queryKeys } from './keys';

// Verifying a Google Play purchase makes up to three store calls in sequence.
const VERIFICATION_TIMEOUT_MS = 20_000;

export function usePlanOverview() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.plans.list,
    queryFn: () => unwrapResponse(api.GET('/plans')),
  });
}

export function useStoreProducts(productIds: string[]) {
  const { billing } = useServices();
  return useQuery({
    queryKey: [...queryKeys.plans.storeProducts, productIds],
    queryFn: () => billing.getProducts(productIds),
  });
}

/** Has the server verify a purchase, and only then finishes it with the store. */
export function useVerifyPurchase() {
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(purchase: StorePurchase) {
      const overview = await unwrapResponse(
        api.POST('/billing/purchases', {
          body: { store: billing.store, receipt: purchase.receipt },
          fetch: createTimeoutFetch(VERIFICATION_TIMEOUT_MS),
        }),
      );
      await billing.finishPurchase(purchase);
      return overview;
    },
    async onSuccess(overview) {
      await queryClient.cancelQueries({ queryKey: queryKeys.plans.list });
      queryClient.setQueryData(queryKeys.plans.list, overview);
      for (const queryKey of [queryKeys.me, queryKeys.signals.all, queryKeys.positions.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
