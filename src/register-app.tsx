import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services-context';

import { App } from './App';

export function registerApp(services: Services, overlay?: ReactNode): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services}>{overlay}</App>);
}
