import { StackActions, useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '@/api/errors';
import {
  Button,
  type IconName,
  Banner,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  Text,
} from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatMoney } from '@/lib/format-number';
import { type Signal, useCheckAgain, useHasUnansweredApproval } from '@/query/signals';
import { useConnectivity } from '@/query/use-connectivity';
import type { Tone } from '@/theme';

import type { SignalDetailProps } from './PendingSignalDetail';
import { SignalExplanation } from './SignalExplanation';
import { SignalOverview } from './SignalOverview';

type Status = { icon: IconName; iconTone?: Tone; title: string; subtitle: string | null };

const { outcome: text } = signalsText;

const CHECKING_STATUS: Status = {
  icon: 'help-circle',
  iconTone: 'warning',
  title: text.checking,
  subtitle: text.checkingDetail,
};

function getStatus({ state, reason, orderStatus }: Signal, hasUnansweredApproval: boolean): Status {
  switch (state) {
    // The deadline has passed, and only the server's update can say that no order was sent.
    case 'pending':
      return hasUnansweredApproval
        ? CHECKING_STATUS
        : { icon: 'clock', title: text.expired, subtitle: null };
    case 'expired':
      return { icon: 'clock', title: text.expired, subtitle: reason ?? text.noOrder };
    case 'skipped':
      return { icon: 'x', title: text.skipped, subtitle: text.noOrder };
    case 'rejected':
      return { icon: 'slash', iconTone: 'loss', title: text.rejected, subtitle: reason };
    case 'filled':
      return { icon: 'check', iconTone: 'gain', title: text.filled, subtitle: text.filledDetail };
    case 'approved':
      return orderStatus === 'pending_submit'
        ? CHECKING_STATUS
        : { icon: 'send', iconTone: 'accent', title: text.sent, subtitle: text.awaitingFill };
  }
}

export function ReadOnlySignalDetail({ signal, dataUpdatedAt, ...screenProps }: SignalDetailProps) {
  const hasUnansweredApproval = useHasUnansweredApproval(signal.id);
  return (
    <Screen {...screenProps} testID="signal-detail" footer={<NextStep signal={signal} />}>
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      <ListGroup testID="signal-status">
        <ListRow {...getStatus(signal, hasUnansweredApproval)} />
      </ListGroup>
      <SignalOverview
        signal={signal}
        trailing={
          <Text color="textSecondary">
            {signalsText.approximateCost(formatMoney(signal.cost, 0))}
          </Text>
        }
      />
      <SignalExplanation signal={signal} />
    </Screen>
  );
}

function NextStep({ signal: { id, positionId, canCheckAgain } }: { signal: Signal }) {
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const checkAgain = useCheckAgain(id);

  function requestNewSignal() {
    checkAgain.mutate(undefined, {
      onSuccess: (newSignal) =>
        navigation.dispatch(StackActions.replace('SignalDetail', { signalId: newSignal.id })),
    });
  }

  if (positionId !== null) {
    return (
      <Button
        label={signalsText.viewPosition}
        onPress={() => navigation.navigate('PositionDetail', { positionId }, { pop: true })}
      />
    );
  }
  if (canCheckAgain) {
    return (
      <>
        {checkAgain.error ? (
          <Banner message={getErrorMessage(checkAgain.error)} />
        ) : (
          <Text variant="label" color="textSecondary" align="center">
            {signalsText.checkAgainHint}
          </Text>
        )}
        <Button
          label={signalsText.checkAgain}
          icon="refresh-cw"
          disabled={isOffline}
          loading={checkAgain.isPending}
          onPress={requestNewSignal}
        />
      </>
    );
  }
  return (
    <Button
      label={signalsText.backToSignals}
      variant="secondary"
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Signals' }))}
    />
  );
}
