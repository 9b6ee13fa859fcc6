import { type ErrorCode, getErrorMessage, hasErrorCode, isOutcomeUnknown } from '@/api/errors';
import type { Toast } from '@/components';
import { signalsText } from '@/i18n/signals';
import type { DecisionOutcome, DecisionRequest } from '@/query/signals';

const { outcome: text } = signalsText;

// OfflineBanner and BrokeragePrompt show these conditions, for exactly as long as they last.
const CONNECTION_ERROR_CODES: ErrorCode[] = [
  'brokerage_unreachable',
  'brokerage_not_connected',
  'reconnect_required',
];

export function isConnectionError(error: Error): boolean {
  return CONNECTION_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

/** Describes an order that has ended. Returns null for any other signal state. */
export function describeOrderResult(
  symbol: string,
  { state, reason }: { state: string; reason: string | null },
): Toast | null {
  if (state === 'filled')
    return { kind: 'success', message: text.bought(symbol), detail: text.boughtDetail };
  if (state === 'rejected')
    return { kind: 'error', message: text.orderRejected(symbol), detail: reason ?? undefined };
  return null;
}

export function describeApproval(symbol: string, outcome: DecisionOutcome): Toast | null {
  if (outcome.state === 'expired') {
    return { kind: 'error', message: text.notSent(symbol), detail: outcome.reason ?? text.expired };
  }
  if (outcome.state === 'approved') {
    const message = outcome.orderStatus === 'pending_submit' ? text.checking : text.sent;
    return { message, detail: outcome.reason ?? signalsText.buySymbol(outcome.qty, symbol) };
  }
  return describeOrderResult(symbol, outcome);
}

export function describeFailure(error: Error, { signal, decision }: DecisionRequest): Toast {
  if (decision === 'approve' && isOutcomeUnknown(error)) {
    return {
      kind: 'error',
      message: text.unanswered(signal.symbol),
      detail: text.unansweredDetail,
    };
  }
  return {
    kind: 'error',
    message: text.failed[decision](signal.symbol),
    detail: getErrorMessage(error),
  };
}

/** Omits the reason when the card returns with it in a banner. */
export function createFailureToast(error: Error, request: DecisionRequest): Toast {
  const toast = describeFailure(error, request);
  const needsReason = isConnectionError(error) || isOutcomeUnknown(error);
  return needsReason ? toast : { ...toast, detail: undefined };
}
