import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient =
    error instanceof ApiError && (error.code === 'unreachable' || (error.status ?? 0) >= 500);
  return isTransient && failureCount < 1;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetryQuery,
        // A paused query would leave a skeleton or a pull to refresh spinning while offline.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // The default mode queues a mutation while offline and sends it later. An order must fail.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
