import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components';
import { signalsText } from '@/i18n/signals';
import { useActiveConnection, useBrokerConnections } from '@/query/broker';

const { brokerage: text } = signalsText;

/** Renders nothing while the active mode has a working connection. */
export function BrokeragePrompt() {
  const navigation = useNavigation();
  const connection = useActiveConnection();
  const mode = useBrokerConnections().data?.activeMode;
  const openConnectScreen = () => navigation.navigate('ConnectBrokerage', { mode });

  if (connection === null) {
    return (
      <ListGroup tone="accent">
        <ListRow
          icon="link"
          iconTone="solid"
          title={text.connect}
          subtitle={text.connectReason}
          onPress={openConnectScreen}
        />
      </ListGroup>
    );
  }
  if (connection?.status === 'error') {
    return (
      <ListGroup tone="warning">
        <ListRow
          icon="alert-triangle"
          iconTone="warning"
          title={text.reconnect}
          subtitle={text.reconnectReason}
          onPress={openConnectScreen}
        />
      </ListGroup>
    );
  }
  return null;
}
