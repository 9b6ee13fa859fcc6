import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatAge } from '@/lib/format-time';
import { useServerTime } from '@/lib/use-server-time';
import type { PositionList } from '@/query/positions';

import { type ProtectionStatus, UNMONITORED_STATUS } from './protection-status';

type Props = { list: PositionList };

const { summary: text } = positionsText;

function ConfirmationAge({ confirmedAt }: { confirmedAt: string }) {
  return text.checked(formatAge(useServerTime(1_000) - Date.parse(confirmedAt)));
}

function getSummary({
  positions,
  protection: { protectedCount, confirmedAt },
}: PositionList): ProtectionStatus {
  const symbolsAtRisk = positions
    .filter(
      ({ isReadOnly, alert, protection }) =>
        !isReadOnly && (alert !== null || protection === 'unprotected'),
    )
    .map(({ symbol }) => symbol);

  if (symbolsAtRisk.length > 0) {
    return {
      icon: 'shield-off',
      iconTone: 'loss',
      title: text.needsAttention(symbolsAtRisk.length),
      subtitle: text.checkSymbols(symbolsAtRisk),
    };
  }
  if (positions.some(({ isReadOnly }) => isReadOnly)) return UNMONITORED_STATUS;
  if (protectedCount < positions.length) {
    return {
      icon: 'clock',
      iconTone: 'accent',
      title: text.someProtected(protectedCount, positions.length),
      subtitle: text.inProgress,
    };
  }
  return {
    icon: 'shield',
    iconTone: 'gain',
    title: text.allProtected(positions.length),
    subtitle: confirmedAt && <ConfirmationAge confirmedAt={confirmedAt} />,
  };
}

export function ProtectionSummary({ list }: Props) {
  const navigation = useNavigation();
  const summary = getSummary(list);
  const reconnectBrokerage = () => navigation.navigate('ConnectBrokerage', { mode: list.mode });
  return (
    <ListGroup tone={summary.iconTone === 'loss' ? 'loss' : undefined} testID="protection-summary">
      <ListRow
        {...summary}
        onPress={summary === UNMONITORED_STATUS ? reconnectBrokerage : undefined}
      />
    </ListGroup>
  );
}
