import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { TradingMode } from '@/api/types';
import { Button, ConfirmDialog, ModeBadge } from '@/components';
import { brokerText } from '@/i18n/broker';

import type { LiveBlock } from './find-live-block';

type Props = {
  mode: TradingMode;
  liveBlock: LiveBlock | null;
  disabled: boolean;
  loading: boolean;
  onConnect: () => void;
};

/** Connects Paper at once. For Live it leads to the unmet requirement, or asks for confirmation. */
export function ConnectButton({ mode, liveBlock, disabled, loading, onConnect }: Props) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (liveBlock === 'plan') {
    return <Button label={brokerText.seePlans} onPress={() => navigation.navigate('Plans')} />;
  }
  if (liveBlock === 'email') {
    return (
      <Button label={brokerText.verifyEmail} onPress={() => navigation.navigate('VerifyEmail')} />
    );
  }

  function confirmLiveMode() {
    setIsConfirming(false);
    onConnect();
  }

  return (
    <>
      <Button
        label={brokerText.connect}
        disabled={disabled || liveBlock === 'unavailable'}
        loading={loading}
        onPress={mode === 'live' ? () => setIsConfirming(true) : onConnect}
      />
      <ConfirmDialog
        {...brokerText.liveConfirmation}
        visible={isConfirming}
        badge={<ModeBadge mode="live" />}
        onConfirm={confirmLiveMode}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
