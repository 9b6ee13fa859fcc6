import { type ReactNode, useState } from 'react';

import { Banner, OfflineBanner, Screen } from '@/components';
import { commonText } from '@/i18n/common';
import { signalsText } from '@/i18n/signals';
import { type Signal, useDecisionAttempts, useReducedSignal } from '@/query/signals';
import { useConnectivity } from '@/query/use-connectivity';

import { BrokeragePrompt } from './BrokeragePrompt';
import { Countdown } from './Countdown';
import { DecisionButtons } from './DecisionButtons';
import { DecisionFailureBanner } from './DecisionFailureBanner';
import { LiveApprovalSheet } from './LiveApprovalSheet';
import { OrderSize } from './OrderSize';
import { SignalExplanation } from './SignalExplanation';
import { SignalOverview } from './SignalOverview';
import { useDecisionFlow } from './use-decision-flow';

export type SignalDetailProps = {
  signal: Signal;
  dataUpdatedAt: number;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function PendingSignalDetail({
  signal: proposedSignal,
  dataUpdatedAt,
  ...screenProps
}: SignalDetailProps) {
  const { isOffline } = useConnectivity();
  const [selectedQty, setSelectedQty] = useState(proposedSignal.qty);
  const reducedQuery = useReducedSignal(proposedSignal, selectedQty);
  const isReduced = selectedQty < proposedSignal.qty;
  const signal = isReduced ? (reducedQuery.data ?? proposedSignal) : proposedSignal;
  // Until the figures for selectedQty arrive, `signal` describes a different order.
  const hasStaleFigures = isReduced && signal.qty !== selectedQty;

  const { requestDecision, confirmationProps } = useDecisionFlow([signal]);
  const pendingAttempt = useDecisionAttempts().find(
    (attempt) => attempt.isPending && attempt.signal.id === signal.id,
  );

  return (
    <Screen
      {...screenProps}
      testID="signal-detail"
      footer={
        <>
          {hasStaleFigures && reducedQuery.isError && (
            <Banner
              tone="loss"
              message={signalsText.size.updateFailed}
              action={{ label: commonText.retry, onPress: () => void reducedQuery.refetch() }}
            />
          )}
          <DecisionFailureBanner signalId={signal.id} />
          <DecisionButtons
            signal={signal}
            locked={hasStaleFigures}
            loadingDecision={pendingAttempt?.decision}
            onDecide={requestDecision}
          />
        </>
      }
    >
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <BrokeragePrompt />
      <SignalOverview signal={signal} trailing={<Countdown expiresAt={signal.expiresAt} />} />
      <OrderSize
        signal={signal}
        qty={selectedQty}
        onChange={setSelectedQty}
        disabled={isOffline || pendingAttempt !== undefined}
      />
      <SignalExplanation signal={signal} />
      <LiveApprovalSheet {...confirmationProps} />
    </Screen>
  );
}
