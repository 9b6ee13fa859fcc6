import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas, TradingMode } from '@/api/types';
import { ListGroup, ListRow, ModeBadge, SectionHeader } from '@/components';
import { disconnectText, settingsText } from '@/i18n/settings';

import { ConnectionRow } from './ConnectionRow';
import { DisconnectDialog } from './DisconnectDialog';
import { ModeSwitchRow } from './ModeSwitchRow';

type Props = { user: Schemas['UserRecord']; brokerage: Schemas['BrokerageConnections'] };

export function BrokerageSection({ user, brokerage }: Props) {
  const navigation = useNavigation();
  const [modeToDisconnect, setModeToDisconnect] = useState<TradingMode | null>(null);
  const { activeMode, brokerageName, connections } = brokerage;
  const isActiveModeConnected = connections.some(({ mode }) => mode === activeMode);

  return (
    <>
      <SectionHeader title={settingsText.brokerage} detail={settingsText.activeMode(activeMode)} />
      <ListGroup>
        {!isActiveModeConnected && (
          <ListRow
            icon="slash"
            title={settingsText.notConnected}
            subtitle={settingsText.notConnectedHint}
            trailing={<ModeBadge mode={activeMode} />}
          />
        )}
        {!isActiveModeConnected && (
          <ListRow
            icon="link"
            iconTone="accent"
            title={settingsText.connect}
            titleColor="accent"
            onPress={() => navigation.navigate('ConnectBrokerage', { mode: activeMode })}
          />
        )}
        {connections.map((connection) => (
          <ConnectionRow
            key={connection.connectionId}
            connection={connection}
            brokerageName={brokerageName}
          />
        ))}
        <ModeSwitchRow user={user} brokerage={brokerage} />
        {connections.map(({ mode }) => (
          <ListRow
            key={mode}
            icon="x"
            iconTone="loss"
            title={
              connections.length > 1 ? disconnectText.actionForMode(mode) : disconnectText.action
            }
            titleColor="loss"
            showChevron={false}
            onPress={() => setModeToDisconnect(mode)}
          />
        ))}
      </ListGroup>
      {modeToDisconnect && (
        <DisconnectDialog
          mode={modeToDisconnect}
          brokerageName={brokerageName}
          onClose={() => setModeToDisconnect(null)}
        />
      )}
    </>
  );
}
