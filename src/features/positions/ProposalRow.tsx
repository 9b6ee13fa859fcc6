import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components';
import { positionsText } from '@/i18n/positions';

type Props = { signalId: string };

export function ProposalRow({ signalId }: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="zap"
      title={positionsText.viewProposal}
      onPress={() => navigation.navigate('SignalDetail', { signalId }, { pop: true })}
    />
  );
}
