import type { Schemas } from '@/api/types';

export function createLimitsResponse(
  limits: Partial<Schemas['LimitValues']> = {},
  overrides: Partial<Schemas['LimitsResponse']> = {},
): Schemas['LimitsResponse'] {
  return {
    limits: {
      isPaused: false,
      maxOpenPositions: 8,
      dailyLossFraction: 0.02,
      schedule: null,
      mutedSymbols: [],
      ...limits,
    },
    usage: { mode: 'paper', openPositionCount: 3, lossToday: '27.30', dailyLossLimit: '500.00' },
    block: null,
    proposalWindow: { startsAt: '2027-01-12T14:45:00Z', endsAt: '2027-01-12T20:45:00Z' },
    scannedSymbols: [
      { symbol: 'AMD', companyName: 'Advanced Micro Devices' },
      { symbol: 'KO', companyName: 'Coca-Cola' },
      { symbol: 'TSLA', companyName: 'Tesla' },
      { symbol: 'V', companyName: 'Visa' },
    ],
    ...overrides,
  };
}
