import { useMutation, useQueryClient } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useApi } from '@/services/services-context';
import { useSessionStore } from '@/stores/session-store';

import { queryKeys } from './keys';

export type NewSession = Schemas['SignInResponse'] & { needsBrokerage: boolean };

/** Decides where the session starts. If that read fails, it starts on Today. */
async function prepareSession(
  api: ApiClient,
  { token, user }: Schemas['SignInResponse'],
): Promise<NewSession> {
  const headers = { Authorization: `Bearer ${token}` };
  const needsBrokerage = await unwrapResponse(api.GET('/broker/connections', { headers })).then(
    ({ connections }) => connections.length === 0,
    () => false,
  );
  return { token, user, needsBrokerage };
}

export function useSignIn() {
  const api = useApi();
  return useMutation({
    mutationFn: async (body: Schemas['SignInRequest']) =>
      prepareSession(api, await unwrapResponse(api.POST('/auth/signin', { body }))),
  });
}

export function useSignUp() {
  const api = useApi();
  return useMutation({
    async mutationFn(
      account: Omit<Schemas['SignUpRequest'], 'disclosureAccepted'>,
    ): Promise<NewSession> {
      // Sign-in is reachable only after the disclosure has been accepted.
      const body = { ...account, disclosureAccepted: true };
      return {
        ...(await unwrapResponse(api.POST('/auth/signup', { body }))),
        needsBrokerage: true,
      };
    },
  });
}

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['PasswordResetRequest']) =>
      unwrapResponse(api.POST('/auth/password-reset', { body })),
  });
}

export function useResetPassword() {
  const api = useApi();
  return useMutation({
    mutationFn: async (body: Schemas['PasswordResetConfirmation']) =>
      prepareSession(api, await unwrapResponse(api.POST('/auth/password-reset/confirm', { body }))),
  });
}

/** Separate from the requests, so that a response arriving after a cancel signs nobody in. */
export function useStartSession() {
  const queryClient = useQueryClient();
  return ({ token, user, needsBrokerage }: NewSession): void => {
    useSessionStore.getState().startSession({ token, needsBrokerage });
    queryClient.setQueryData(queryKeys.me, user);
  };
}

export function useSendVerificationCode() {
  const api = useApi();
  return useMutation({ mutationFn: () => unwrapResponse(api.POST('/auth/email-verification')) });
}

export function useVerifyEmail() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['EmailConfirmation']) =>
      unwrapResponse(api.POST('/auth/email-verification/confirm', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}
