import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components';
import { linkingConfig } from '@/navigation/linking';
import { createQueryClient } from '@/query/query-client';
import { type Services, ServicesContext } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';
import { ThemeProvider } from '@/theme';

import { createAccountRoutes } from './factories/account';
import { installFakeApi, type Routes } from './fake-api';
import { createFakeServices } from './fake-services';

type Options = {
  routes?: Routes;
  params?: object;
  services?: Partial<Services>;
  token?: string | null;
};

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/** Renders one screen above "Tabs" in a real navigator whose other routes are blank. */
export function renderScreen(
  Component: ComponentType<any>,
  { routes, params, services: serviceOverrides, token = 'session-token' }: Options = {},
) {
  const api = installFakeApi({ ...createAccountRoutes(), ...routes });
  const services = createFakeServices(serviceOverrides);
  const queryClient = createQueryClient();
  const navigation = createNavigationContainerRef<any>();
  useSessionStore.getState().restoreSession(token);

  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <ThemeProvider>
            <NavigationContainer
              ref={navigation}
              initialState={{ routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }] }}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="ScreenUnderTest" component={Component} />
                {Object.keys(linkingConfig!.screens).map((name) => (
                  <Stack.Screen key={name} name={name} component={BlankScreen} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
            <ToastHost />
          </ThemeProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>,
  );

  return { api, navigation, queryClient, services };
}
