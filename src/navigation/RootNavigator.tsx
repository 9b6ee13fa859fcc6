import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '@/features/auth/SignInScreen';
import { VerifyEmailScreen } from '@/features/auth/VerifyEmailScreen';
import { ConnectBrokerageScreen } from '@/features/broker/ConnectBrokerageScreen';
import { DisclosureScreen } from '@/features/onboarding/DisclosureScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { SignalDetailScreen } from '@/features/signals/SignalDetailScreen';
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

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="SignalDetail" component={SignalDetailScreen} />
    <Stack.Screen name="ConnectBrokerage" component={ConnectBrokerageScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
  </>
);

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const needsBrokerage = useSessionStore((state) => state.needsBrokerage);
  const hasAcceptedDisclosure = usePreferencesStore((state) => state.hasAcceptedDisclosure);
  const guestScreens = hasAcceptedDisclosure ? signInScreen : onboardingScreens;

  return (
    <Stack.Navigator
      initialRouteName={isSignedIn && needsBrokerage ? 'ConnectBrokerage' : undefined}
      screenOptions={{ headerShown: false }}
    >
      {isSignedIn ? signedInScreens : guestScreens}
    </Stack.Navigator>
  );
}
