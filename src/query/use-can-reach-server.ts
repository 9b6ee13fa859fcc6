import { useConnectivityStore } from '@/stores/connectivity-store';

/** Whether a request can be sent now. Unlike useConnectivity, it ignores the brokerage. */
export function useCanReachServer(): boolean {
  return useConnectivityStore(
    (state) => state.isForeground && state.isPhoneOnline && state.isServerReachable,
  );
}
