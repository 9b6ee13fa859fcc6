import type { Signal, SignalFeed } from '@/query/signals';

/** A pending paper signal with 4:12 left. Its id is the symbol in lower case. */
export function createSignal({ symbol = 'NVDA', ...overrides }: Partial<Signal> = {}): Signal {
  return {
    id: symbol.toLowerCase(),
    sourceSignalId: null,
    mode: 'paper',
    isSample: false,
    symbol,
    companyName: 'NVIDIA',
    side: 'buy',
    qty: 13,
    maxQty: 13,
    entryPrice: '187.42',
    stopPrice: '180.90',
    stopDistanceFraction: 0.0348,
    lastPrice: '187.45',
    cost: '2436.46',
    lossAtStop: '84.76',
    lossAtStopFraction: 0.0034,
    buyingPowerAfter: '15310.12',
    openRiskAfter: '260.11',
    openRiskAfterFraction: 0.0104,
    setup: 'opening_volume',
    setupName: 'Opening-range breakout',
    setupRecord: {
      source: 'hypothetical',
      sampleSize: 212,
      winCount: 109,
      winRate: 0.514,
      meanNetR: 0.04,
    },
    confidence: 0.54,
    headline: 'Broke above its opening-range high.',
    reasoning: 'Broke above its opening-range high. The stop is one daily range below.',
    factors: [
      {
        text: 'Volume is 2.4× usual',
        detail: 'Raised confidence by 0.8 points',
        direction: 'for',
        strength: 1,
      },
      {
        text: 'Already up 2.3% today',
        detail: 'Lowered confidence by 0.2 points',
        direction: 'against',
        strength: 0.3,
      },
    ],
    chart: [
      { at: '2027-01-12T15:28:00Z', price: '186.10' },
      { at: '2027-01-12T15:29:00Z', price: '187.42' },
    ],
    state: 'pending',
    reason: null,
    orderStatus: null,
    positionId: null,
    canCheckAgain: false,
    createdAt: '2027-01-12T15:29:12Z',
    expiresAt: '2027-01-12T15:34:12Z',
    ...overrides,
  };
}

export function createSignalFeed(overrides: Partial<SignalFeed> = {}): SignalFeed {
  return {
    signals: [],
    expiredToday: [],
    market: { isOpen: true, nextOpenAt: '2027-01-13T14:30:00Z', closesAt: '2027-01-12T21:00:00Z' },
    lastScanAt: '2027-01-12T15:29:00Z',
    scannedSymbolCount: 102,
    emptyReason: null,
    quota: null,
    ...overrides,
  };
}
