import { formatCount } from '@/lib/format-count';
import { formatNumber } from '@/lib/format-number';

export const trackRecordText = {
  title: 'Track record',
  viewLabel: 'Whose results',
  views: { user: 'Your results', engine: 'The engine' },
  hypothetical: 'HYPOTHETICAL',
  hypotheticalMeaning:
    'Hypothetical results treat every proposal as bought, then sold at its stop or after five trading days, less costs. Each counts once its five days are over.',
  disclaimer: 'Past results don’t predict future ones. Not financial advice.',

  empty: {
    title: 'No results yet',
    message: 'A trade appears here when it closes, and every proposal after its fifth trading day.',
    action: 'See the engine’s record',
  },

  realized: {
    title: 'Realised P/L',
    noTrades: 'No closed trades yet',
    tradeCount: (count: number) => formatCount(count, 'closed trade'),
    winRate: 'Win rate',
    winCount: (winCount: number, tradeCount: number) =>
      `${formatNumber(winCount)} of ${formatNumber(tradeCount)}`,
    averageGain: 'Average gain',
    averageLoss: 'Average loss',
    sampleSize: (count: number) => formatCount(count, 'trade'),
    noValue: '—',
  },

  record: {
    winCount: (winCount: number, sampleSize: number) =>
      `${formatNumber(winCount)} of ${formatNumber(sampleSize)} ended ahead`,
    perRisk: (dollars: number) => `per $${dollars} risked`,
    tooShort: 'Not enough history',
    progress: (sampleSize: number, minSampleSize: number) =>
      `${sampleSize} of ${minSampleSize} results`,
    noResults: 'No results yet',
  },

  decisions: {
    title: 'Your decisions',
    names: { approved: 'Approved', skipped: 'Skipped', expired: 'Expired' },
  },

  setups: { title: 'Setups', selected: 'THIS PROPOSAL' },

  calibration: {
    title: 'Confidence',
    question: 'When the engine says 52%, about 52 in 100 proposals should end ahead.',
    stated: (confidence: string) => `Said ${confidence}`,
    observed: (winRate: string, sampleSize: number) =>
      `${winRate} of ${formatNumber(sampleSize)} ahead`,
    statedLegend: 'Said',
    observedLegend: 'Happened',
    intervalLegend: 'Margin of error',
  },

  backtest: {
    title: 'On past prices',
    badge: 'BACKTESTED',
    winRate: (winRate: string, sampleSize: number) =>
      `${winRate} of ${formatCount(sampleSize, 'proposal')} ended ahead`,
    engineResult: 'The engine',
    randomResult: 'Random entries',
    beatsRandom: 'In this test the engine did better than buying the same stocks at random times.',
    matchesRandom:
      'In this test the engine was not measurably better than buying the same stocks at random times.',
  },
};
