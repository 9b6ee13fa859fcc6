import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components';
import { signalsText } from '@/i18n/signals';
import { type Signal, useDecisionAttempts } from '@/query/signals';

type Props = { signals: Signal[] };

const { outcome: text } = signalsText;

function getProgress({ state, orderStatus }: Signal) {
  if (state === 'pending')
    return { icon: 'send', iconTone: 'neutral', subtitle: text.sending } as const;
  if (orderStatus === 'pending_submit')
    return { icon: 'help-circle', iconTone: 'warning', subtitle: text.checking } as const;
  return { icon: 'send', iconTone: 'accent', subtitle: text.awaitingFill } as const;
}

/** Approved signals, from the moment of the request until the fill or the rejection. */
export function OrdersInFlight({ signals }: Props) {
  const navigation = useNavigation();
  const approvedSignals = signals.filter(({ state }) => state === 'approved');
  const sendingSignals = useDecisionAttempts()
    .filter(({ decision, isPending }) => isPending && decision === 'approve')
    .map(({ signal }) => signal)
    .filter((signal) => !approvedSignals.some(({ id }) => id === signal.id));
  const orders = [...approvedSignals, ...sendingSignals];
  if (orders.length === 0) return null;

  return (
    <ListGroup testID="orders-in-flight">
      {orders.map((signal) => (
        <ListRow
          key={signal.id}
          title={signalsText.buySymbol(signal.qty, signal.symbol)}
          onPress={() => navigation.navigate('SignalDetail', { signalId: signal.id })}
          {...getProgress(signal)}
        />
      ))}
    </ListGroup>
  );
}
