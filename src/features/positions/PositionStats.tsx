import { Stat, StatRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatMoney, formatNumber, formatSignedMoney } from '@/lib/format-number';
import type { Position } from '@/query/positions';

import { useLastPrice } from './valuation';

type Props = { position: Position };

export function PositionStats({ position }: Props) {
  const marketValue = Number(useLastPrice(position)) * position.qty;
  return (
    <StatRow>
      <Stat label={positionsText.shares} value={formatNumber(position.qty)} />
      <Stat label={positionsText.marketValue} value={formatMoney(marketValue)} />
      {position.protection === 'unprotected' ? (
        <Stat
          label={positionsText.atStop}
          value={positionsText.badge.unprotected}
          valueColor="loss"
        />
      ) : (
        <Stat label={positionsText.atStop} value={formatSignedMoney(position.plAtStop)} />
      )}
    </StatRow>
  );
}
