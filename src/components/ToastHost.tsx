import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, timings } from '@/motion';
import { radii, shadows, spacing, useTheme } from '@/theme';

import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { hideToast, useToastStore } from './toast-store';

const TOAST_KINDS = {
  info: { icon: 'info', tone: 'accent', timeoutMs: 3500 },
  success: { icon: 'check', tone: 'gain', timeoutMs: 3500 },
  error: { icon: 'alert-circle', tone: 'loss', timeoutMs: 6000 },
} as const;

/** Renders the current toast at the top edge, clear of the buttons at the bottom of a screen. */
export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const { icon, tone, timeoutMs } = TOAST_KINDS[toast?.kind ?? 'info'];
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: (opacity.get() - 1) * spacing.lg }],
  }));

  useEffect(() => {
    if (!toast) return undefined;
    opacity.set(withTiming(1, timings.standard));
    const fadeTimer = setTimeout(() => opacity.set(withTiming(0, timings.fast)), timeoutMs);
    const hideTimer = setTimeout(hideToast, timeoutMs + durations.fast);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(hideTimer);
    };
  }, [opacity, toast, timeoutMs]);

  if (!toast) return null;
  return (
    <Animated.View
      testID="toast"
      style={[
        styles.toast,
        { top: insets.top + spacing.xs, backgroundColor: colors.text },
        animatedStyle,
      ]}
    >
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text weight="semibold" color="background">
          {toast.message}
        </Text>
        {toast.detail ? (
          <Text variant="label" color="background">
            {toast.detail}
          </Text>
        ) : null}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
