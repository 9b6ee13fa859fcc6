import { focusManager, onlineManager } from '@tanstack/react-query';

import { useToastStore } from '@/components/toast-store';
import { usePushStatusStore } from '@/features/notifications/push-status-store';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { deviceStorage } from '@/stores/device-storage';
import { usePreferencesStore } from '@/stores/preferences-store';
import { usePriceStore } from '@/stores/price-store';
import { useServerClockStore } from '@/stores/server-clock-store';
import { useSessionStore } from '@/stores/session-store';

import { installDeviceEvents } from './device-events';

const STORES: any[] = [
  useConnectivityStore,
  usePreferencesStore,
  usePriceStore,
  usePushStatusStore,
  useServerClockStore,
  useSessionStore,
  useToastStore,
];

beforeEach(() => {
  // Tuesday, 10:30 in New York.
  jest.useFakeTimers({ now: new Date('2027-01-12T15:30:00Z') });
  installDeviceEvents();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  deviceStorage.removeItem('query-cache');
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});
