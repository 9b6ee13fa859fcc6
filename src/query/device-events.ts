import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivity-store';

function applyNetworkState({ isConnected }: Network.NetworkState): void {
  const isPhoneOnline = isConnected !== false;
  useConnectivityStore.setState({ isPhoneOnline });
  onlineManager.setOnline(isPhoneOnline);
}

/** Refetches on foreground and when the network returns. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(): () => void {
  const networkSubscription = Network.addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    const isForeground = appState !== 'background';
    useConnectivityStore.setState({ isForeground });
    focusManager.setFocused(isForeground);
    // A suspended app receives no network events.
    if (isForeground) void Network.getNetworkStateAsync().then(applyNetworkState);
  });
  void Network.getNetworkStateAsync().then(applyNetworkState);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
