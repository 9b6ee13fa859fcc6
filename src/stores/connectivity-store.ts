import { create } from 'zustand';

type ConnectivityState = {
  /** Whether the operating system reports a network. */
  isPhoneOnline: boolean;
  /** Whether the most recent request received an answer from the API. */
  isServerReachable: boolean;
  isForeground: boolean;
};

export const useConnectivityStore = create<ConnectivityState>()(() => ({
  isPhoneOnline: true,
  isServerReachable: true,
  isForeground: true,
}));
