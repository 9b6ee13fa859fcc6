import { KeyFigure, ListGroup, ListRow, ValueRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatMoney, formatNumber } from '@/lib/format-number';
import { formatDateTime } from '@/lib/format-time';
import type { Position } from '@/query/positions';

import { ProposalRow } from './ProposalRow';

type Props = { position: Position };

export function ClosedPosition({ position }: Props) {
  const { realizedPl, exitPrice, exitReason, soldQty, closedAt } = position;
  const isReleased = exitReason === 'released';

  return (
    <>
      {realizedPl !== null && (
        <KeyFigure label={positionsText.realizedPl} amount={realizedPl} signed />
      )}
      <ListGroup testID="exit-reason">
        <ListRow
          icon={isReleased ? 'user' : 'log-out'}
          title={isReleased ? positionsText.releasedTitle : positionsText.closedTitle}
          subtitle={exitReason && positionsText.exitReasons[exitReason]}
        />
      </ListGroup>
      <ListGroup>
        {position.qty > 0 && (
          <ValueRow label={positionsText.shares} value={formatNumber(position.qty)} />
        )}
        {soldQty > 0 && <ValueRow label={positionsText.sharesSold} value={formatNumber(soldQty)} />}
        <ValueRow label={positionsText.averageEntry} value={formatMoney(position.avgEntry)} />
        {exitPrice !== null && (
          <ValueRow label={positionsText.exitPrice} value={formatMoney(exitPrice)} />
        )}
        <ValueRow label={positionsText.lastStop} value={formatMoney(position.stopPrice)} />
        <ValueRow label={positionsText.opened} value={formatDateTime(position.openedAt)} />
        {closedAt !== null && (
          <ValueRow
            label={isReleased ? positionsText.released : positionsText.closed}
            value={formatDateTime(closedAt)}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ProposalRow signalId={position.signalId} />
      </ListGroup>
    </>
  );
}
