import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, SectionHeader } from '@/components';
import { signalsText } from '@/i18n/signals';
import type { SignalFeed } from '@/query/signals';

type Props = { signals: SignalFeed['expiredToday'] };

export function ExpiredSignals({ signals }: Props) {
  const navigation = useNavigation();
  if (signals.length === 0) return null;

  return (
    <>
      <SectionHeader title={signalsText.expiredToday} />
      <ListGroup testID="expired-signals">
        {signals.map(({ id, symbol, setupName }) => (
          <ListRow
            key={id}
            icon="clock"
            title={symbol}
            subtitle={setupName}
            onPress={() => navigation.navigate('SignalDetail', { signalId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
