import { type ErrorCode, hasErrorCode } from '@/api/errors';
import { Banner } from '@/components';
import { useDecisionAttempts } from '@/query/signals';

import { describeFailure } from './decision-messages';

type Props = { signalId: string };

// OfflineBanner and BrokeragePrompt show these conditions, for exactly as long as they last.
const CONNECTION_ERROR_CODES: ErrorCode[] = [
  'brokerage_unreachable',
  'brokerage_not_connected',
  'reconnect_required',
] as const;

/** Says why the latest decision on a signal failed. Renders nothing if it did not. */
export function DecisionFailureBanner({ signalId }: Props) {
  const attempt = useDecisionAttempts().findLast(({ signal }) => signal.id === signalId);
  if (!attempt?.error) return null;
  if (CONNECTION_ERROR_CODES.some((code) => hasErrorCode(attempt.error, code))) return null;
  return (
    <Banner
      tone="loss"
      message={describeFailure(attempt.error, attempt).detail}
      testID="decision-failure"
    />
  );
}
