import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { timings } from '@/motion';
import { radii, spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

export type DialogProps = {
  title: string;
  /** Shown above the title. */
  badge?: ReactNode;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancelling. */
  loading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** A confirmation and its scrim. It fills the Overlay that contains it. */
export function DialogPanel({
  title,
  badge,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  destructive = false,
  loading = false,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1, timings.fast)), [opacity]);

  function requestCancel() {
    if (!loading) onCancel();
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        aria-hidden
        onPress={requestCancel}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Card testID="confirm-dialog" onAccessibilityEscape={requestCancel} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {badge ? <View style={styles.badge}>{badge}</View> : null}
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
            {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              compact
              label={confirmLabel}
              variant={destructive ? 'destructivePrimary' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              compact
              label={cancelLabel}
              variant="secondary"
              disabled={loading}
              onPress={onCancel}
            />
          </View>
        </Card>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 342,
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  badge: { alignSelf: 'flex-start' },
  content: { gap: spacing.md },
  actions: { gap: spacing.sm },
});
