import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '@/components';
import { signalsText } from '@/i18n/signals';
import { useActiveConnection } from '@/query/broker';

const { brokerage: text } = signalsText;

/** Renders nothing while the active mode has a working connection. */
export function BrokeragePrompt() {
  const navigation = useNavigation();
  const connection = useActiveConnection();

  if (connection === null) {
    return (
      <ListGroup tone="accent">
        <ListRow
          icon="link"
          iconTone="solid"
          title={text.connect}
          subtitle={text.connectReason}
          onPress={() => navigation.navigate('ConnectBrokerage')}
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
          onPress={() => navigation.navigate('ConnectBrokerage', { mode: connection.mode })}
        />
      </ListGroup>
    );
  }
  return null;
}
