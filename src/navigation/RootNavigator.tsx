import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '@/features/auth/SignInScreen';
import { VerifyEmailScreen } from '@/features/auth/VerifyEmailScreen';
import { ConnectBrokerageScreen } from '@/features/broker/ConnectBrokerageScreen';
import { LimitsScreen } from '@/features/limits/LimitsScreen';
import { DisclosureScreen } from '@/features/onboarding/DisclosureScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { PlansScreen } from '@/features/plans/PlansScreen';
import { PositionDetailScreen } from '@/features/positions/PositionDetailScreen';
import { SeasonScreen } from '@/features/season/SeasonScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SignalDetailScreen } from '@/features/signals/SignalDetailScreen';
import { TrackRecordScreen } from '@/features/track-record/TrackRecordScreen';
import { EventDetailScreen } from '@/features/trades/EventDetailScreen';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useSessionStore } from '@/stores/session-store';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const onboardingScreens = (
  <>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    <Stack.Screen name="Disclosure" component={DisclosureScreen} />
  </>
);

const signInScreen = <Stack.Screen name="SignIn" component={SignInScreen} />;

const tabsScreen = <Stack.Screen key="tabs" name="Tabs" component={TabNavigator} />;

const connectScreen = (
  <Stack.Screen key="connect" name="ConnectBrokerage" component={ConnectBrokerageScreen} />
);

const detailScreens = (
  <>
    <Stack.Screen name="SignalDetail" component={SignalDetailScreen} />
    <Stack.Screen
      name="PositionDetail"
      component={PositionDetailScreen}
      // From iOS 26 a drag to the right anywhere goes back, and so would scrubbing the chart.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="Limits" component={LimitsScreen} />
    <Stack.Screen name="TrackRecord" component={TrackRecordScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="Season" component={SeasonScreen} />
  </>
);

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const needsBrokerage = useSessionStore((state) => state.needsBrokerage);
  const hasAcceptedDisclosure = usePreferencesStore((state) => state.hasAcceptedDisclosure);
  const guestScreens = hasAcceptedDisclosure ? signInScreen : onboardingScreens;
  // When the set of screens changes, the navigator opens the first one.
  const signedInScreens = (
    <>
      {needsBrokerage ? [connectScreen, tabsScreen] : [tabsScreen, connectScreen]}
      {detailScreens}
    </>
  );

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? signedInScreens : guestScreens}
    </Stack.Navigator>
  );
}
