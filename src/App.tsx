import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { QueryProvider } from '@/query/QueryProvider';
import { type Services, ServicesContext } from '@/services/services-context';
import { ThemeProvider } from '@/theme';

import { CrashScreen } from './CrashScreen';

/** children are drawn above the screens, inside the providers. */
type Props = PropsWithChildren<{ services: Services }>;

export function App({ services, children }: Props) {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <NavigationRoot />
                </ErrorBoundary>
                <ToastHost />
                {children}
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryProvider>
    </ServicesContext>
  );
}
