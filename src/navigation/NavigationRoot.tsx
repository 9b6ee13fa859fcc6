import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';

import { useStoredSession } from '@/features/auth/use-stored-session';
import { useServices } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';
import { useAppFonts, useNavigationTheme } from '@/theme';

import { createLinkingOptions } from './linking';
import { RootNavigator } from './RootNavigator';
import { SessionEffects } from './SessionEffects';

/** Keeps the splash screen up until the fonts, the session and the cached lists have loaded. */
export function NavigationRoot() {
  const { linkPrefix } = useServices();
  const theme = useNavigationTheme();
  const areFontsLoaded = useAppFonts();
  const isCacheRestoring = useIsRestoring();
  const { isRestored: isSessionRestored } = useStoredSession();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const linking = useMemo(() => createLinkingOptions(linkPrefix), [linkPrefix]);

  // Android keeps the process after Back, so the next launch would open the last link again.
  useEffect(() => clearInitialURL, []);

  if (!areFontsLoaded || !isSessionRestored || isCacheRestoring) return null;

  function handleReady() {
    setIsNavigatorReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer linking={linking} theme={theme} onReady={handleReady}>
      <RootNavigator />
      {isSignedIn && isNavigatorReady && <SessionEffects />}
    </NavigationContainer>
  );
}
