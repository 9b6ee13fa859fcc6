import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Push, PushRegistration, PushTarget } from '@/services/push';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { deviceStorage } from '@/stores/device-storage';

import { callControlApi } from './control-api';

const SETTINGS_VISIT_MS = 100;

export type FakeNotification = { title: string; body: string; data: PushTarget };

/** The simulated phone's notification settings. */
export const useFakePushStore = create(
  persist(() => ({ isPermitted: true, pushToken: Math.random().toString(16).slice(2) }), {
    name: 'fake-push',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

/** The notification that PushBanner shows. */
export const useNotificationStore = create<{ notification: FakeNotification | null }>()(() => ({
  notification: null,
}));

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitValue: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

const receiveEmitter = createEmitter<PushTarget>();
const openEmitter = createEmitter<PushTarget>();

function getRegistration(): PushRegistration {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return { pushToken: useFakePushStore.getState().pushToken, platform };
}

export function setPushPermission(isPermitted: boolean): void {
  useFakePushStore.setState({ isPermitted });
  // On a phone, the user leaves the app to change the permission and then returns.
  useConnectivityStore.setState({ isForeground: false });
  setTimeout(() => useConnectivityStore.setState({ isForeground: true }), SETTINGS_VISIT_MS);
}

function emitNotification(notification: FakeNotification): void {
  if (!useFakePushStore.getState().isPermitted) return;
  useNotificationStore.setState({ notification });
  receiveEmitter.emitValue(notification.data);
}

export function hideNotification(): void {
  useNotificationStore.setState({ notification: null });
}

export function openNotification({ data }: FakeNotification): void {
  hideNotification();
  openEmitter.emitValue(data);
}

/** Emits the pushes that the server has sent to this device through the fake APNs or FCM. */
export async function collectServerPushes(): Promise<void> {
  const path = `/push/devices/${getRegistration().pushToken}/drain`;
  (await callControlApi<FakeNotification[]>(path, {})).forEach(emitNotification);
}

export const fakePush: Push = {
  register: () =>
    Promise.resolve(useFakePushStore.getState().isPermitted ? getRegistration() : null),
  // The simulated token never rotates.
  onTokenChange: () => () => {},
  onReceive: receiveEmitter.addListener,
  onOpen: openEmitter.addListener,
  openSystemSettings: () => Promise.resolve(setPushPermission(true)),
  dismissNotifications: () => Promise.resolve(hideNotification()),
};
