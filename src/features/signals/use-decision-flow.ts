import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { showToast } from '@/components';
import { type Decision, type DecisionRequest, type Signal, useSendDecision } from '@/query/signals';

import { createFailureToast, describeApproval } from './decision-messages';

export function needsConfirmation(signal: Signal, decision: Decision): boolean {
  return decision === 'approve' && signal.mode === 'live';
}

/**
 * Sends decisions, holding a live approval until it is confirmed. The confirmation closes by
 * itself when its signal is no longer among `decidableSignals`.
 */
export function useDecisionFlow(
  decidableSignals: Signal[],
  onSend?: (request: DecisionRequest) => void,
) {
  const [unconfirmedSignalId, setUnconfirmedSignalId] = useState<string | null>(null);
  const { mutate } = useSendDecision({
    onSuccess(outcome, { signal, decision }) {
      const toast = decision === 'approve' ? describeApproval(signal.symbol, outcome) : null;
      if (toast) showToast(toast);
    },
    onError: (error, request) => showToast(createFailureToast(error, request)),
  });

  // A tapped push opens another proposal beneath the sheet, which would appear to confirm that one.
  useFocusEffect(useCallback(() => () => setUnconfirmedSignalId(null), []));

  function sendRequest(request: DecisionRequest) {
    setUnconfirmedSignalId(null);
    onSend?.(request);
    mutate(request);
  }

  function requestDecision(signal: Signal, decision: Decision) {
    if (needsConfirmation(signal, decision)) setUnconfirmedSignalId(signal.id);
    else sendRequest({ signal, decision, liveConfirmed: false });
  }

  return {
    requestDecision,
    confirmationProps: {
      signal: decidableSignals.find(({ id }) => id === unconfirmedSignalId),
      onConfirm: (signal: Signal) =>
        sendRequest({ signal, decision: 'approve', liveConfirmed: true }),
      onCancel: () => setUnconfirmedSignalId(null),
    },
  };
}
