import { useEffect } from 'react';

import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Push, PushRegistration } from '@/services/push';
import { useServices } from '@/services/services-context';
import { useConnectivityStore } from '@/stores/connectivity-store';

import { type PushProblem, usePushStatusStore } from './push-status-store';

const RETRY_DELAY_MS = 15_000;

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
  const canRegister = useConnectivityStore((state) => state.isForeground && state.isPhoneOnline);

  useEffect(() => {
    if (!canRegister) return;
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function trackAttempt(attempt: Promise<PushProblem | null>) {
      try {
        const problem = await attempt;
        if (isCurrent) usePushStatusStore.setState({ problem });
      } catch {
        if (!isCurrent) return;
        usePushStatusStore.setState({ problem: 'unavailable' });
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => void trackAttempt(registerDevice(api, push)), RETRY_DELAY_MS);
      }
    }

    const unsubscribe = push.onTokenChange(
      (registration) => void trackAttempt(sendRegistration(api, registration)),
    );
    void trackAttempt(registerDevice(api, push));
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [api, canRegister, push]);
}
