import { useEffect, useState } from 'react';

import { useServerClockStore } from '@/stores/server-clock-store';

/** Returns the server's time in epoch milliseconds and re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const offsetMs = useServerClockStore((state) => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + offsetMs;
}
