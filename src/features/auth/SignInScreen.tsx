import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Logo, Screen, Text } from '@/components';
import { authText } from '@/i18n/auth';
import { useSessionStore } from '@/stores/session-store';
import { spacing } from '@/theme';

import { AuthSheet } from './AuthSheet';

const LOGO_SIZE = 88;

export function SignInScreen() {
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      footer={
        <>
          {isSessionExpired && <Banner icon="log-out" message={authText.sessionExpired} />}
          <Button label={authText.signIn} onPress={() => setIsSheetOpen(true)} />
          <Text variant="label" color="textSecondary" align="center" style={styles.riskNotice}>
            {authText.riskNotice}
          </Text>
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text variant="display" role="heading" style={styles.appName}>
          {authText.appName}
        </Text>
        <Text variant="heading" weight="medium" align="center">
          {authText.tagline}
        </Text>
        <Text color="textSecondary" align="center">
          {authText.signInPrompt}
        </Text>
      </View>
      <AuthSheet visible={isSheetOpen} onDismiss={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  appName: { marginTop: spacing.md },
  riskNotice: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
