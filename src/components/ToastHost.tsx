import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, timings } from '@/motion';
import { shadows, spacing } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { hideToast, useToastStore } from './toast-store';

const TOAST_KINDS = {
  info: { icon: 'info', color: 'accent', timeoutMs: 3500 },
  success: { icon: 'check-circle', color: 'gain', timeoutMs: 3500 },
  error: { icon: 'alert-circle', color: 'loss', timeoutMs: 6000 },
} as const;

/** Renders the current toast at the top edge, clear of the buttons at the bottom of a screen. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const { icon, color, timeoutMs } = TOAST_KINDS[toast?.kind ?? 'info'];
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
      style={[styles.toast, { top: insets.top + spacing.xs }, animatedStyle]}
    >
      <Card style={styles.card}>
        <ListRow
          leading={<Icon name={icon} color={color} />}
          title={toast.message}
          subtitle={toast.detail}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'none' },
  card: { padding: 0, boxShadow: shadows.overlay },
});
