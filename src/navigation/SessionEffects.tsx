import { usePushEvents } from '@/features/notifications/use-push-events';
import { usePushRegistration } from '@/features/notifications/use-push-registration';
import { useLiveUpdates } from '@/query/use-live-updates';
import { useOutageRecovery } from '@/query/use-outage-recovery';

/** Hooks that run for the whole session. Mounted once the navigator is ready, so they can navigate. */
export function SessionEffects() {
  useLiveUpdates();
  useOutageRecovery();
  usePushRegistration();
  usePushEvents();
  return null;
}
