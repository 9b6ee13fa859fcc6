import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TradingMode } from '@/api/types';

export type TabParamList = {
  Today: undefined;
  Positions: undefined;
  Signals: undefined;
  Trades: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Disclosure: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignalDetail: { signalId: string };
  PositionDetail: { positionId: string };
  EventDetail: { eventId: number };
  /** code, state and error come from the link that ends the brokerage authorisation. */
  ConnectBrokerage:
    { mode?: TradingMode; code?: string; state?: string; error?: string } | undefined;
  Settings: undefined;
  Limits: undefined;
  Plans: undefined;
  Season: undefined;
  TrackRecord: { setup?: string } | undefined;
  VerifyEmail: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation() through this global declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
