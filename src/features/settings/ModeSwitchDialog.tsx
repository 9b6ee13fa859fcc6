import { getErrorMessage } from '@/api/errors';
import type { TradingMode } from '@/api/types';
import { ConfirmDialog, ModeBadge, showToast, Text } from '@/components';
import { brokerText } from '@/i18n/broker';
import { modeSwitchText } from '@/i18n/settings';
import { useSwitchMode } from '@/query/broker';

const CONFIRMATIONS = {
  live: brokerText.liveConfirmation,
  paper: modeSwitchText.paperConfirmation,
};

type Props = { mode: TradingMode; onClose: () => void };

export function ModeSwitchDialog({ mode, onClose }: Props) {
  const { mutate: switchMode, isPending, error } = useSwitchMode();

  function handleSuccess() {
    onClose();
    showToast({ kind: 'success', message: modeSwitchText.switched(mode) });
  }

  return (
    <ConfirmDialog
      {...CONFIRMATIONS[mode]}
      visible
      badge={<ModeBadge mode={mode} />}
      loading={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={() =>
        switchMode({ mode, liveConfirmed: mode === 'live' }, { onSuccess: handleSuccess })
      }
      onCancel={onClose}
    >
      <Text color="textSecondary">{modeSwitchText.consequence}</Text>
    </ConfirmDialog>
  );
}
