import { QueryState, Screen, TabHeader, Text } from '@/components';
import { PushProblemBanner } from '@/features/notifications/PushProblemBanner';
import { signalsText } from '@/i18n/signals';
import { useActiveConnection, useBrokerConnections } from '@/query/broker';
import { useSignalFeed } from '@/query/signals';

import { BrokeragePrompt } from './BrokeragePrompt';
import { CardStack } from './CardStack';
import { DecisionButtons } from './DecisionButtons';
import { DecisionFailureBanner } from './DecisionFailureBanner';
import { ExpiredSignals } from './ExpiredSignals';
import { LiveApprovalSheet } from './LiveApprovalSheet';
import { NoProposals } from './NoProposals';
import { OrdersInFlight } from './OrdersInFlight';
import { SignalCardSkeleton } from './SignalCardSkeleton';
import { useCardStack } from './use-card-stack';

export function SignalsScreen() {
  const feedQuery = useSignalFeed();
  const connectionsQuery = useBrokerConnections();
  const connection = useActiveConnection();
  const { signals, sentDecision, requestDecision, confirmationProps } = useCardStack();
  const topSignal = signals[0];
  const needsBrokerage = connection === null || connection?.status === 'error';

  return (
    <Screen
      testID="signals-screen"
      onRefresh={() => Promise.all([feedQuery.refetch(), connectionsQuery.refetch()])}
      header={
        <TabHeader
          title={signalsText.title}
          mode={topSignal?.mode ?? connectionsQuery.data?.activeMode}
          trailing={
            topSignal && (
              <Text variant="label" color="textSecondary">
                {signalsText.stackPosition(signals.length)}
              </Text>
            )
          }
        />
      }
      footer={
        feedQuery.data &&
        (topSignal !== undefined || needsBrokerage) && (
          <>
            {topSignal && <DecisionFailureBanner signalId={topSignal.id} />}
            <DecisionButtons
              key={topSignal?.id}
              signal={topSignal}
              locked={sentDecision !== null}
              onDecide={requestDecision}
            />
          </>
        )
      }
    >
      <QueryState query={feedQuery} skeleton={<SignalCardSkeleton />}>
        {(feed) => (
          <>
            <PushProblemBanner />
            <BrokeragePrompt />
            {topSignal && (
              <CardStack
                signal={topSignal}
                hasNextCard={signals.length > 1}
                sentDecision={sentDecision}
                onDecide={requestDecision}
              />
            )}
            <OrdersInFlight signals={feed.signals} />
            {!topSignal && <NoProposals feed={feed} />}
            {!topSignal && <ExpiredSignals signals={feed.expiredToday} />}
          </>
        )}
      </QueryState>
      <LiveApprovalSheet {...confirmationProps} />
    </Screen>
  );
}
