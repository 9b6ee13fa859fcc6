import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Logo, Screen, Text } from '@/components';
import { TradeStepsIllustration } from '@/features/onboarding/TradeStepsIllustration';
import { authText } from '@/i18n/auth';
import { useSessionStore } from '@/stores/session-store';
import { radii, spacing, tones, useTheme } from '@/theme';

import { AuthSheet } from './AuthSheet';

const LOGO_SIZE = 32;

export function SignInScreen() {
  const isSessionExpired = useSessionStore((state) => state.status === 'expired');
  const warning = useSessionStore((state) => state.warning);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const illustrationTone = useTheme().isDark ? 'accent' : 'solid';

  return (
    <Screen
      footer={
        <>
          {warning !== null && <Banner tone="loss" icon="alert-triangle" message={warning} />}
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
        <Text variant="title" role="heading">
          {authText.appName}
        </Text>
      </View>
      <Card tone={illustrationTone} style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <TradeStepsIllustration ringColor={tones[illustrationTone].foreground} />
        </View>
      </Card>
      <View style={styles.introduction}>
        <Text variant="headline">{authText.tagline}</Text>
        <Text color="textSecondary">{authText.signInPrompt}</Text>
      </View>
      <AuthSheet visible={isSheetOpen} onDismiss={() => setIsSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  illustration: { flexGrow: 1, minHeight: 160, borderRadius: radii.sheet, overflow: 'hidden' },
  introduction: { gap: spacing.sm, marginTop: spacing.sm },
  riskNotice: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
