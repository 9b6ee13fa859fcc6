import { getErrorMessage } from '@/api/errors';
import type { TradingMode } from '@/api/types';
import { ConfirmDialog } from '@/components';
import { disconnectText } from '@/i18n/settings';
import { useDisconnectBrokerage } from '@/query/broker';

import { DisconnectResultSheet } from './DisconnectResultSheet';

type Props = { mode: TradingMode; brokerageName: string; onClose: () => void };

export function DisconnectDialog({ mode, brokerageName, onClose }: Props) {
  const { mutate: disconnectBrokerage, data: result, isPending, error } = useDisconnectBrokerage();

  if (result) {
    return (
      <DisconnectResultSheet result={result} brokerageName={brokerageName} onClose={onClose} />
    );
  }
  return (
    <ConfirmDialog
      visible
      destructive
      title={disconnectText.title(mode)}
      message={disconnectText.message(brokerageName)}
      confirmLabel={disconnectText.action}
      loading={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={() => disconnectBrokerage(mode)}
      onCancel={onClose}
    />
  );
}
