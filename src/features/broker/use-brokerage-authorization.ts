import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import type { TradingMode } from '@/api/types';
import { brokerText } from '@/i18n/broker';
import { BROKER_RETURN_PATH } from '@/navigation/linking';
import type { RootScreenProps } from '@/navigation/routes';
import { useCompleteConnection } from '@/query/broker';
import { useServices } from '@/services/services-context';

/**
 * Runs the OAuth flow. Its redirect arrives as the browser sheet's result, as a deep link, or as
 * both: Android can report a finished sheet as dismissed, and can kill the app behind the sheet.
 * Each path sets the same route params, so the connection is completed exactly once.
 */
export function useBrokerageAuthorization({
  navigation,
  route,
}: RootScreenProps<'ConnectBrokerage'>) {
  const { api, browser, linkPrefix } = useServices();
  const { code, state, error: denialReason } = route.params ?? {};
  const completion = useCompleteConnection();
  const completeConnection = completion.mutate;

  const authorization = useMutation({
    async mutationFn(mode: TradingMode) {
      const returnUrl = linkPrefix + BROKER_RETURN_PATH;
      const { authorizationUrl } = await unwrapResponse(
        api.POST('/broker/connect', { body: { mode, returnUrl, liveConfirmed: mode === 'live' } }),
      );
      const redirectUrl = await browser.openAuthSession(authorizationUrl, returnUrl);
      if (redirectUrl) navigation.setParams(Object.fromEntries(new URL(redirectUrl).searchParams));
    },
  });

  useEffect(() => {
    if (code && state) completeConnection({ code, state });
  }, [code, completeConnection, state]);

  /** The caller must have obtained the second confirmation when mode is "live". */
  function startAuthorization(mode: TradingMode) {
    completion.reset();
    navigation.setParams({ error: undefined });
    authorization.mutate(mode);
  }

  const requestError = authorization.error ?? completion.error;
  const denialMessage = denialReason ? brokerText.accessDenied : undefined;
  return {
    startAuthorization,
    connection: completion.data,
    isPending: authorization.isPending || completion.isPending,
    errorMessage: requestError ? getErrorMessage(requestError) : denialMessage,
  };
}
