import { Badge, Button, ListGroup, OfflineBanner, Sheet, Text, ValueRow } from '@/components';
import { commonText } from '@/i18n/common';
import { signalsText } from '@/i18n/signals';
import { formatMoney } from '@/lib/format-number';
import type { Signal } from '@/query/signals';

import { useAllowedDecisions } from './use-allowed-decisions';
import { useInputLock } from './use-input-lock';

type Props = {
  /** The signal that awaits confirmation. The sheet is closed without one. */
  signal: Signal | undefined;
  onConfirm: (signal: Signal) => void;
  onCancel: () => void;
};

export function LiveApprovalSheet({ signal, onConfirm, onCancel }: Props) {
  if (!signal) return null;

  const { qty, symbol, entryPrice, stopPrice, cost, lossAtStop, buyingPowerAfter } = signal;
  return (
    <Sheet
      visible
      testID="live-approval-sheet"
      onDismiss={onCancel}
      badge={<Badge label={commonText.realMoneyBadge} tone="warning" />}
      title={signalsText.liveConfirmation(
        qty,
        symbol,
        formatMoney(entryPrice),
        formatMoney(stopPrice),
      )}
      footer={
        <>
          <BuyButton signal={signal} onPress={() => onConfirm(signal)} />
          <Button label={commonText.cancel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <OfflineBanner />
      <ListGroup plain>
        <ValueRow label={signalsText.estimatedCost} value={formatMoney(cost)} />
        <ValueRow label={signalsText.lossAtStop} value={formatMoney(lossAtStop)} />
        {buyingPowerAfter !== null && (
          <ValueRow label={signalsText.buyingPowerAfter} value={formatMoney(buyingPowerAfter)} />
        )}
      </ListGroup>
      <Text variant="label" color="textSecondary">
        {signalsText.liveConsequence}
      </Text>
    </Sheet>
  );
}

/** Opens where Approve was, so it starts locked: a double tap must not confirm the order. */
function BuyButton({ signal, onPress }: { signal: Signal; onPress: () => void }) {
  const isLocked = useInputLock();
  const allowedDecisions = useAllowedDecisions(signal);
  return (
    <Button
      label={signalsText.buySymbol(signal.qty, signal.symbol)}
      disabled={!allowedDecisions.approve}
      locked={isLocked}
      onPress={onPress}
    />
  );
}
