import { useConnectivityStore } from '@/stores/connectivity-store';
import { useServerClockStore } from '@/stores/server-clock-store';

import { useActiveConnection } from './broker';

type Unreachable = 'phone' | 'server' | 'brokerage';

type Connectivity = {
  isOffline: boolean;
  unreachable: Unreachable | null;
  /** When the data on screen was last current, in server epoch milliseconds. */
  updatedAt: number | null;
};

/** dataUpdatedAt is that of the query on screen. */
export function useConnectivity(dataUpdatedAt?: number): Connectivity {
  const isPhoneOnline = useConnectivityStore((state) => state.isPhoneOnline);
  const isServerReachable = useConnectivityStore((state) => state.isServerReachable);
  const clockOffsetMs = useServerClockStore((state) => state.offsetMs);
  const connection = useActiveConnection();
  const updatedAt = dataUpdatedAt ? dataUpdatedAt + clockOffsetMs : null;

  if (!isPhoneOnline) return { isOffline: true, unreachable: 'phone', updatedAt };
  if (!isServerReachable) return { isOffline: true, unreachable: 'server', updatedAt };
  if (connection?.status === 'connected' && !connection.isReachable) {
    return {
      isOffline: true,
      unreachable: 'brokerage',
      updatedAt: Date.parse(connection.syncedAt),
    };
  }
  return { isOffline: false, unreachable: null, updatedAt };
}
