import { useEffect } from 'react';

import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Push, PushRegistration } from '@/services/push';
import { useServices } from '@/services/services-context';
import { useConnectivityStore } from '@/stores/connectivity-store';
import { useSessionStore } from '@/stores/session-store';

import { type PushProblem, usePushStatusStore } from './push-status-store';

async function sendRegistration(
  api: ApiClient,
  registration: PushRegistration,
): Promise<PushProblem | null> {
  const { pushPlatforms } = await unwrapResponse(api.PATCH('/me', { body: registration }));
  return pushPlatforms.includes(registration.platform) ? null : 'unavailable';
}

async function registerDevice(api: ApiClient, push: Push): Promise<PushProblem | null> {
  const registration = await push.register();
  return registration ? sendRegistration(api, registration) : 'denied';
}

/** Registers on each foreground, because the permission can change in the system's settings. */
export function usePushRegistration(): void {
  const { api, push } = useServices();
  const canRegister = useConnectivityStore(
    (state) => state.isForeground && state.isPhoneOnline && state.isServerReachable,
  );

  useEffect(() => {
    if (!canRegister) return;
    let isCurrent = true;

    async function storeResult(attempt: Promise<PushProblem | null>) {
      const problem = await attempt.catch((): PushProblem => 'unavailable');
      if (isCurrent) usePushStatusStore.setState({ problem });
    }

    const unsubscribe = push.onTokenChange(
      (registration) => void storeResult(sendRegistration(api, registration)),
    );
    void storeResult(registerDevice(api, push));
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [api, canRegister, push]);

  // The next person to use this phone must not read the signed-out user's trades.
  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        if (token === null) void push.dismissNotifications();
      }),
    [push],
  );
}
