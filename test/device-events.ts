import { act } from '@testing-library/react-native';
import * as Network from 'expo-network';
import { AppState, type AppStateStatus, Linking } from 'react-native';

function createEventSource() {
  const listeners = new Set<(event: any) => void>();
  return {
    addListener(listener: (event: any) => void): any {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitEvent: (event: unknown) =>
      act(async () => listeners.forEach((listener) => listener(event))),
  };
}

const appStateEvents = createEventSource();
const linkEvents = createEventSource();
const networkEvents = createEventSource();

export function installDeviceEvents() {
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_, listener) => appStateEvents.addListener(listener));
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_, listener) => linkEvents.addListener(listener));
  jest.mocked(Network.addNetworkStateListener).mockImplementation(networkEvents.addListener);
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected: true });
}

export const setAppState = (appState: AppStateStatus) => appStateEvents.emitEvent(appState);
export const openLink = (url: string) => linkEvents.emitEvent({ url });
export const setNetworkConnected = (isConnected: boolean) =>
  networkEvents.emitEvent({ isConnected });

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
