import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic, timings } from '@/motion';
import { opacities, radii, sizes, spacing, type Tone, useTheme } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** A row that is one switch: pressing any part of it toggles the value. */
export function SwitchRow({ value, onChange, disabled = false, testID, ...rowProps }: Props) {
  const { colors, isDark } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, timings.fast) },
      { scale: withTiming(value ? 1 : 0.75, timings.fast) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.input, borderColor: colors.textSecondary };
  const activeThumbColor = isDark ? colors.text : colors.panel;
  const thumbColor = value ? activeThumbColor : colors.textSecondary;

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={toggleValue}
      testID={testID}
      style={({ pressed }) => pressed && { backgroundColor: colors.input }}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, trackColors, disabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radii.full,
    borderWidth: sizes.border,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
  disabled: { opacity: opacities.disabled },
});
