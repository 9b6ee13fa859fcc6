import type { Schemas } from '@/api/types';

type User = Schemas['UserRecord'];
type Connection = Schemas['BrokerageAccount'];

export function createUser({ plan = 'none', ...overrides }: Partial<User> = {}): User {
  return {
    id: 'user-1',
    authSubject: 'user-1',
    email: 'maya@example.com',
    emailVerified: true,
    displayName: 'maya',
    createdAt: '2027-01-04T15:00:00Z',
    disclosureAcceptedAt: '2027-01-04T15:00:00Z',
    plan,
    capabilities: {
      dailySignalLimit: plan === 'none' ? 3 : null,
      liveTrading: plan === 'trader' || plan === 'traderPro',
      trailing: plan === 'traderPro',
      historyExport: plan === 'traderPro',
    },
    xp: 0,
    activeMode: 'paper',
    notificationsOn: true,
    tradeAlertsOn: true,
    defaultProtectiveExits: true,
    liveTradingAvailable: true,
    pushPlatforms: ['ios', 'android'],
    ...overrides,
  };
}

export function createConnection(overrides: Partial<Connection> = {}): Connection {
  return {
    connectionId: 'connection-1',
    mode: 'paper',
    accountNumberSuffix: '4821',
    todayPl: '112.65',
    todayPlPercent: 0.45,
    status: 'connected',
    equity: '25000.00',
    buyingPower: '24000.00',
    isReachable: true,
    connectedAt: '2027-01-04T15:05:00Z',
    syncedAt: '2027-01-12T15:29:00Z',
    ...overrides,
  };
}

/** The body of GET /broker/connections. The first connection's mode is the active one. */
export function createConnectionList(connections = [createConnection()]) {
  return {
    activeMode: connections[0]?.mode ?? 'paper',
    connections,
    brokerageName: 'Alpaca',
    notice: 'Alpaca does not endorse Sayso.',
  };
}

export function createAccountRoutes() {
  return { 'GET /me': createUser(), 'GET /broker/connections': createConnectionList() };
}
