import { useLiveUpdates } from '@/query/use-live-updates';
import { useOutageRecovery } from '@/query/use-outage-recovery';

/** Hooks that run for the whole session. Mounted once the navigator is ready, so they can navigate. */
export function SessionEffects() {
  useLiveUpdates();
  useOutageRecovery();
  return null;
}
