import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName, Text } from '@/components';
import { timings } from '@/motion';
import type { Decision } from '@/query/signals';
import { type ColorName, radii, sizes, spacing, useTheme } from '@/theme';

type Props = {
  decision: Decision;
  activeDecision: SharedValue<Decision | null>;
  label: string;
  icon: IconName;
  color: ColorName;
};

/** Outlines the card and names the action while the drag is past the threshold of `decision`. */
export function SwipeHint({ decision, activeDecision, label, icon, color }: Props) {
  const { colors } = useTheme();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(activeDecision.get() === decision ? 1 : 0, timings.fast),
  }));

  return (
    <Animated.View
      aria-hidden
      testID={`swipe-hint-${decision}`}
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        styles[decision],
        { borderColor: colors[color] },
        visibilityStyle,
      ]}
    >
      <View style={[styles.pill, { backgroundColor: colors[color] }]}>
        <Icon name={icon} color="onAccent" />
        <Text weight="semibold" color="onAccent" style={styles.label}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {
    paddingTop: 3 * spacing.xxxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 2 * sizes.border,
    pointerEvents: 'none',
  },
  // Each pill sits on the side of the card that stays on the screen.
  approve: { alignItems: 'flex-start' },
  skip: { alignItems: 'flex-end' },
  pill: {
    // The part of the card that is still on the screen at the threshold.
    maxWidth: '60%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
