import type { PositionDetail, PositionList, PositionListItem } from '@/query/positions';

type Position = PositionDetail & PositionListItem;

/** An open, protected paper position. Its id is the symbol in lower case. */
export function createPosition({
  symbol = 'AAPL',
  ...overrides
}: Partial<Position> = {}): Position {
  return {
    id: symbol.toLowerCase(),
    signalId: 'signal-1',
    mode: 'paper',
    symbol,
    companyName: 'Apple',
    state: 'open',
    qty: 10,
    avgEntry: '241.10',
    lastPrice: '245.32',
    marketValue: '2453.20',
    unrealizedPl: '42.20',
    unrealizedPlPercent: 0.0175,
    sparkline: ['241.10', '243.00'],
    openedAt: '2027-01-12T15:00:00Z',
    stopPrice: '235.20',
    plAtStop: '-59.00',
    stopOrderId: 'order-1',
    initialStopPrice: '235.20',
    previousStopPrice: null,
    stopRaisedAt: null,
    stopConfirmedAt: '2027-01-12T15:29:56Z',
    targetStopPrice: null,
    stopChangeMessage: null,
    protection: 'protected',
    alert: null,
    protectiveExitOn: true,
    canTrail: true,
    isReadOnly: false,
    closeRequestedAt: null,
    closeReason: null,
    canCancelClose: false,
    soldQty: 0,
    exitPrice: null,
    exitReason: null,
    realizedPl: null,
    closedAt: null,
    market: { isOpen: true, nextOpenAt: '2027-01-13T14:30:00Z', closesAt: '2027-01-12T21:00:00Z' },
    ...overrides,
  };
}

export function createPositionList(
  positions: PositionListItem[] = [],
  overrides: Partial<PositionList> = {},
): PositionList {
  return {
    mode: 'paper',
    positions,
    marketValue: '2453.20',
    unrealizedPl: '42.20',
    protection: {
      protectedCount: positions.filter(({ protection }) => protection === 'protected').length,
      alertCount: positions.filter(({ alert }) => alert).length,
      confirmedAt: positions[0]?.stopConfirmedAt ?? null,
    },
    otherModeOpenCount: 0,
    ...overrides,
  };
}
