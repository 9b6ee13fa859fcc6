import { Banner } from '@/components';
import { useDecisionAttempts } from '@/query/signals';

import { describeFailure, isConnectionError } from './decision-messages';

type Props = { signalId: string };

/** Says why the latest decision on a signal failed. Renders nothing if it did not. */
export function DecisionFailureBanner({ signalId }: Props) {
  const attempt = useDecisionAttempts().findLast(({ signal }) => signal.id === signalId);
  if (!attempt?.error || isConnectionError(attempt.error)) return null;
  return (
    <Banner
      tone="loss"
      message={describeFailure(attempt.error, attempt).detail}
      testID="decision-failure"
    />
  );
}
