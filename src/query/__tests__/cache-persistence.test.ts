import { dehydrate, QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '@/stores/session-store';

import { createPersistOptions } from '../cache-persistence';

function listPersistedData(data: object) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['events'], data);
  const { queries } = dehydrate(queryClient, createPersistOptions().dehydrateOptions);
  return queries.map(({ state }) => state.data);
}

test('persists only the first page of a paged query', () => {
  useSessionStore.getState().restoreSession('session-token');

  expect(listPersistedData({ pages: ['first', 'second'], pageParams: [null, 50] })).toEqual([
    { pages: ['first'], pageParams: [null] },
  ]);
});

test('persists nothing that is written after a sign-out', () => {
  useSessionStore.getState().endSession();

  expect(listPersistedData({ symbol: 'NVDA' })).toEqual([]);
});
