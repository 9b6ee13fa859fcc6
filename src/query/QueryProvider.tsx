import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { clearCacheOnSessionChange, createPersistOptions } from './cache-persistence';
import { subscribeToDeviceEvents } from './device-events';
import { createQueryClient } from './query-client';

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => subscribeToDeviceEvents(), []);
  useEffect(() => clearCacheOnSessionChange(queryClient), [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
