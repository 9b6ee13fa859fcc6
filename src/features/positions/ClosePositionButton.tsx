import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button, ConfirmDialog, ModeBadge } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatUpcomingTime } from '@/lib/format-time';
import { type PositionDetail, useClosePosition } from '@/query/positions';
import { getServerTime } from '@/stores/server-clock-store';

import { SaleEstimate } from './SaleEstimate';

type Props = { position: PositionDetail; disabled: boolean };

const { close: text } = positionsText;

export function ClosePositionButton({ position, disabled }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closePosition = useClosePosition(position.id);
  const { isOpen: isMarketOpen, nextOpenAt } = position.market;

  function closeDialog() {
    setIsConfirming(false);
    closePosition.reset();
  }

  return (
    <>
      <Button
        label={text.action}
        variant="destructive"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        badge={<ModeBadge mode={position.mode} />}
        title={text.confirmTitle(position.qty, position.symbol)}
        message={
          isMarketOpen
            ? text.consequence
            : text.queuedConsequence(formatUpcomingTime(nextOpenAt, getServerTime()))
        }
        confirmLabel={isMarketOpen ? text.confirm : text.confirmQueued}
        loading={closePosition.isPending}
        errorMessage={closePosition.error ? getErrorMessage(closePosition.error) : undefined}
        onConfirm={() => closePosition.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      >
        {isMarketOpen && <SaleEstimate position={position} />}
      </ConfirmDialog>
    </>
  );
}
