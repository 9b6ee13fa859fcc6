import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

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

export function createLinkingOptions(linkPrefix: string): LinkingOptions<RootStackParamList> {
  // The default getInitialURL gives up after 150 ms, which can lose the link on a slow cold start.
  return { prefixes: [linkPrefix], config: linkingConfig, getInitialURL: getLinkingURL };
}
