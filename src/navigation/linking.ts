import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const APP_LINK_PREFIX = 'sayso://';
export const BROKER_RETURN_PATH = 'broker-return';

export const linkingConfig: LinkingOptions<RootStackParamList>['config'] = {
  // A screen opened by a link at launch has the tabs beneath it, so that Back works.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Today: 'today', Positions: 'positions', Signals: 'signals', Trades: 'trades' },
    },
    SignalDetail: 'signals/:signalId',
    PositionDetail: 'positions/:positionId',
    EventDetail: { path: 'events/:eventId', parse: { eventId: Number } },
    ConnectBrokerage: { path: 'connect', alias: [BROKER_RETURN_PATH] },
    Settings: 'settings',
    Limits: 'limits',
    Plans: 'plans',
    Season: 'season',
    TrackRecord: 'track-record',
    VerifyEmail: 'verify-email',
  },
};
