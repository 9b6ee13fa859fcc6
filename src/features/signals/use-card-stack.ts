import { useEffect, useState } from 'react';

import { durations } from '@/motion';
import type { DecisionRequest } from '@/query/signals';

import { useDecisionFlow } from './use-decision-flow';
import { usePendingSignals } from './use-pending-signals';

export function useCardStack() {
  const pendingSignals = usePendingSignals();
  // A request is sent at once, and its card stays on top only for the exit animation.
  const [exitingRequest, setExitingRequest] = useState<DecisionRequest | null>(null);
  const decisionFlow = useDecisionFlow(pendingSignals, setExitingRequest);

  useEffect(() => {
    if (!exitingRequest) return undefined;
    const timer = setTimeout(() => setExitingRequest(null), durations.standard);
    return () => clearTimeout(timer);
  }, [exitingRequest]);

  const signals = exitingRequest
    ? [exitingRequest.signal, ...pendingSignals.filter(({ id }) => id !== exitingRequest.signal.id)]
    : pendingSignals;

  return { ...decisionFlow, signals, sentDecision: exitingRequest?.decision ?? null };
}
