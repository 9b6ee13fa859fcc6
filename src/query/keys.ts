/** Every query key. A domain's `all` key is the prefix of its other keys, for invalidation. */
export const queryKeys = {
  me: ['me'],
  broker: {
    all: ['broker'],
    connections: ['broker', 'connections'],
    account: ['broker', 'account'],
    equityHistory: ['broker', 'equity-history'],
  },
  signals: {
    all: ['signals'],
    list: ['signals', 'list'],
    detail: (signalId: string, qty?: number) => ['signals', 'detail', signalId, { qty }] as const,
  },
  positions: {
    all: ['positions'],
    list: (mode?: string) => ['positions', 'list', { mode }] as const,
    detail: (positionId: string) => ['positions', 'detail', positionId] as const,
  },
  priceHistory: (positionId: string, range: string) =>
    ['price-history', positionId, range] as const,
  events: {
    all: ['events'],
    list: (filters: object) => ['events', 'list', filters] as const,
    detail: (eventId: number) => ['events', 'detail', eventId] as const,
  },
  activity: {
    all: ['activity'],
    dailyTasks: ['activity', 'daily-tasks'],
    season: ['activity', 'season'],
    leaderboard: ['activity', 'leaderboard'],
    daySummary: ['activity', 'day-summary'],
  },
  plans: {
    all: ['plans'],
    list: ['plans', 'list'],
    storeProducts: ['plans', 'store-products'],
  },
  limits: ['limits'],
  trackRecord: ['track-record'],
} as const;
