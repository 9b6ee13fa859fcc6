import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components';
import { plansText } from '@/i18n/plans';
import { useBrokerConnections } from '@/query/broker';
import { useMe } from '@/query/me';

/** The next step for a user whose plan allows live trading and who has no live account yet. */
export function LiveSetupRow() {
  const navigation = useNavigation();
  const user = useMe().data;
  const connections = useBrokerConnections().data?.connections;
  const canTradeLive = user?.liveTradingAvailable && user.capabilities.liveTrading;
  if (!canTradeLive || !connections?.every(({ mode }) => mode !== 'live')) return null;

  return (
    <ListGroup tone="accent">
      <ListRow
        icon="link"
        iconTone="solid"
        {...plansText.liveSetup}
        onPress={() => navigation.navigate('ConnectBrokerage', { mode: 'live' }, { pop: true })}
      />
    </ListGroup>
  );
}
