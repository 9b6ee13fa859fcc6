import { KeyFigure } from '@/components';
import { positionsText } from '@/i18n/positions';
import type { Position } from '@/query/positions';
import { usePriceStore } from '@/stores/price-store';

import { computeUnrealizedPl } from './valuation';

type Props = { positions: Position[] };

export function UnrealizedTotal({ positions }: Props) {
  const total = usePriceStore(({ prices }) =>
    positions.reduce(
      (sum, position) =>
        sum + computeUnrealizedPl(position, prices[position.symbol] ?? position.lastPrice),
      0,
    ),
  );

  return (
    <KeyFigure label={positionsText.unrealizedPl} amount={total} signed testID="unrealized-total" />
  );
}
