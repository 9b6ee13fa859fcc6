import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState, Screen } from '@/components';
import { errorText } from '@/i18n/errors';
import { clearQueryCache } from '@/query/cache-persistence';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const queryClient = useQueryClient();

  useEffect(() => {
    SplashScreen.hide();
    // Cached data that caused the render error would cause it again at every launch.
    clearQueryCache(queryClient);
  }, [queryClient]);

  return (
    <Screen>
      <ErrorState
        title={errorText.crashTitle}
        message={errorText.crashBody}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
