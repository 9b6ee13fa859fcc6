import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { clearCacheOnSessionChange, persistOptions } from './cache-persistence';
import { subscribeToDeviceEvents } from './device-events';
import { createQueryClient } from './query-client';

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => subscribeToDeviceEvents(), []);
  useEffect(() => clearCacheOnSessionChange(queryClient), [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
