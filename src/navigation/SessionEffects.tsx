import { useNotificationCleanup } from '@/features/notifications/use-notification-cleanup';
import { usePushEvents } from '@/features/notifications/use-push-events';
import { usePushRegistration } from '@/features/notifications/use-push-registration';
import { usePurchaseSync } from '@/features/plans/use-purchase-sync';
import { useOpenAppTask } from '@/features/season/use-activity-tasks';
import { useOrderToasts } from '@/features/signals/use-order-toasts';
import { useLiveUpdates } from '@/query/use-live-updates';
import { useOutageRecovery } from '@/query/use-outage-recovery';

/** Hooks that run for the whole session. Mounted once the navigator is ready, so they can navigate. */
export function SessionEffects() {
  useLiveUpdates();
  useOutageRecovery();
  useOrderToasts();
  usePushRegistration();
  usePushEvents();
  useNotificationCleanup();
  usePurchaseSync();
  useOpenAppTask();
  return null;
}
