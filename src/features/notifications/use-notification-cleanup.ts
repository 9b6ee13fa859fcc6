import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';

/** Dismisses delivered pushes on sign-out, so that the phone's next user cannot read them. */
export function useNotificationCleanup(): void {
  const { push } = useServices();

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        if (token === null) void push.dismissNotifications();
      }),
    [push],
  );
}
