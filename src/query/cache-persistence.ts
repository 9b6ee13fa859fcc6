import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { deviceStorage } from '@/stores/device-storage';
import { useSessionStore } from '@/stores/session-store';

import { CACHE_MAX_AGE_MS } from './query-client';

const STORAGE_KEY = 'query-cache';

function shouldPersistQuery({ state }: Query): boolean {
  // A mutation that answers after a sign-out still writes its result to the cache.
  if (['signedOut', 'expired'].includes(useSessionStore.getState().status)) return false;
  // The default drops a query whose last refetch failed, which is when its data is most needed.
  return state.data !== undefined && Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
}

// Every refetch of a paged query requests each cached page again, one after another.
function keepFirstPage(data: Partial<InfiniteData<unknown>>): unknown {
  if (!data.pages || !data.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({ storage: deviceStorage, key: STORAGE_KEY }),
    maxAge: CACHE_MAX_AGE_MS,
    // Response shapes can differ between releases.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
  };
}

export function clearQueryCache(queryClient: QueryClient): void {
  queryClient.clear();
  deviceStorage.removeItem(STORAGE_KEY);
}

/** Keeps one user's data from reaching the next. Returns the unsubscribe function. */
export function clearCacheOnSessionChange(queryClient: QueryClient): () => void {
  return useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.status === 'restoring' && session.token) return;
    if (!session.token || !previousSession.token) clearQueryCache(queryClient);
  });
}
