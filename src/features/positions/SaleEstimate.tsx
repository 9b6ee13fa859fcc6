import { getAmountColor, ListGroup, ValueRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatMoney, formatSignedMoney } from '@/lib/format-number';
import type { Position } from '@/query/positions';

import { computeUnrealizedPl, useLastPrice } from './valuation';

type Props = { position: Position };

/** The result of selling the whole position at its last price. */
export function SaleEstimate({ position }: Props) {
  const lastPrice = useLastPrice(position);
  const unrealizedPl = computeUnrealizedPl(position, lastPrice);
  return (
    <ListGroup plain testID="sale-estimate">
      <ValueRow
        label={positionsText.marketValue}
        value={formatMoney(Number(lastPrice) * position.qty)}
      />
      <ValueRow
        label={positionsText.close.estimatedPl}
        value={formatSignedMoney(unrealizedPl)}
        valueColor={getAmountColor(unrealizedPl)}
      />
    </ListGroup>
  );
}
