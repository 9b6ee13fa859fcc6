import type { Schemas } from '@/api/types';

type TrackRecord = Schemas['TrackRecord'];

const MIN_SAMPLE_SIZE = 30;

function createRecord(
  winCount: number,
  sampleSize: number,
  meanNetR: number | null = null,
): Schemas['HypotheticalRecord'] {
  const winRate = sampleSize >= MIN_SAMPLE_SIZE ? winCount / sampleSize : null;
  return { source: 'hypothetical', sampleSize, winCount, winRate, meanNetR };
}

export function createRealizedRecord(
  overrides: Partial<Schemas['RealizedRecord']> = {},
): Schemas['RealizedRecord'] {
  return {
    mode: 'paper',
    tradeCount: 38,
    winCount: 20,
    lossCount: 18,
    realizedPl: '412.60',
    winRate: 0.5263,
    averageGain: '84.35',
    averageLoss: '-70.80',
    ...overrides,
  };
}

function createEmptyRealizedRecord(mode: Schemas['TradingMode']): Schemas['RealizedRecord'] {
  return {
    mode,
    tradeCount: 0,
    winCount: 0,
    lossCount: 0,
    realizedPl: '0.00',
    winRate: null,
    averageGain: null,
    averageLoss: null,
  };
}

export function createTrackRecord(overrides: Partial<TrackRecord> = {}): TrackRecord {
  return {
    activeMode: 'paper',
    minSampleSize: MIN_SAMPLE_SIZE,
    realized: [createRealizedRecord(), createEmptyRealizedRecord('live')],
    decisions: [
      { decision: 'approved', record: createRecord(22, 41, 0.14) },
      { decision: 'skipped', record: createRecord(30, 64, -0.035) },
      { decision: 'expired', record: createRecord(7, 12) },
    ],
    setups: [
      { setup: 'pullback', setupName: 'Pullback in an uptrend', record: createRecord(9, 17) },
      { setup: 'gap_up', setupName: 'Gap-up breakout', record: createRecord(61, 128, -0.021) },
      {
        setup: 'opening_volume',
        setupName: 'High-volume breakout',
        record: createRecord(109, 212, 0.12),
      },
      {
        setup: 'twenty_day_high',
        setupName: 'New 20-day high',
        record: createRecord(130, 243, 0.093),
      },
    ],
    calibration: [
      {
        minConfidence: 0.51,
        maxConfidence: 0.51,
        meanConfidence: 0.51,
        winRateInterval: { low: 0.43, high: 0.55 },
        record: createRecord(127, 260, 0.02),
      },
      {
        minConfidence: 0.52,
        maxConfidence: 0.52,
        meanConfidence: 0.52,
        winRateInterval: { low: 0.475, high: 0.609 },
        record: createRecord(114, 210, 0.13),
      },
      {
        minConfidence: 0.53,
        maxConfidence: 0.56,
        meanConfidence: 0.538,
        winRateInterval: { low: 0.438, high: 0.607 },
        record: createRecord(68, 130, 0.1),
      },
    ],
    backtest: {
      source: 'backtest',
      sampleSize: 2097,
      winRate: 0.5136,
      meanNetR: 0.117,
      randomEntryMeanNetR: 0.0988,
      beatsRandomEntries: false,
    },
    ...overrides,
  };
}

export function createEmptyTrackRecord(): TrackRecord {
  const { decisions, setups } = createTrackRecord();
  return createTrackRecord({
    realized: [createEmptyRealizedRecord('paper'), createEmptyRealizedRecord('live')],
    decisions: decisions.map((entry) => ({ ...entry, record: createRecord(0, 0) })),
    setups: setups.map((entry) => ({ ...entry, record: createRecord(0, 0) })),
    calibration: [],
  });
}
