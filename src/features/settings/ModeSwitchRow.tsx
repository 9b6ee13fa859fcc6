import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas, TradingMode } from '@/api/types';
import { ListRow } from '@/components';
import { findLiveBlock } from '@/features/broker/find-live-block';
import { modeSwitchText } from '@/i18n/settings';

import { ModeSwitchDialog } from './ModeSwitchDialog';

type Props = { user: Schemas['UserRecord']; brokerage: Schemas['BrokerageConnections'] };

/** Leads to the first unmet requirement of the other mode, or asks for confirmation. */
export function ModeSwitchRow({ user, brokerage }: Props) {
  const navigation = useNavigation();
  const [modeToConfirm, setModeToConfirm] = useState<TradingMode | null>(null);
  const otherMode = brokerage.activeMode === 'paper' ? 'live' : 'paper';
  const liveBlock = otherMode === 'live' ? findLiveBlock(user) : null;
  const needsLiveConnection =
    otherMode === 'live' && !brokerage.connections.some(({ mode }) => mode === 'live');

  function startSwitch() {
    if (liveBlock === 'plan') navigation.navigate('Plans');
    else if (liveBlock === 'email') navigation.navigate('VerifyEmail');
    else if (needsLiveConnection) navigation.navigate('ConnectBrokerage', { mode: 'live' });
    else setModeToConfirm(otherMode);
  }

  return (
    <>
      <ListRow
        icon={liveBlock ? 'lock' : 'repeat'}
        title={modeSwitchText.action(otherMode)}
        subtitle={
          liveBlock ? modeSwitchText.liveBlocks[liveBlock] : modeSwitchText.hints[otherMode]
        }
        disabled={liveBlock === 'unavailable'}
        onPress={startSwitch}
      />
      {modeToConfirm && (
        <ModeSwitchDialog mode={modeToConfirm} onClose={() => setModeToConfirm(null)} />
      )}
    </>
  );
}
