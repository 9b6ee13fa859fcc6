import { Pressable, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/motion';
import { opacities, radii, sizes, spacing, useTheme } from '@/theme';

import { Text } from './Text';

type Props<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The group's accessible name. */
  label?: string;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
  disabled = false,
}: Props<Value>) {
  const { colors, isDark } = useTheme();
  const selectedColor = isDark ? colors.border : colors.panel;

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, disabled && styles.disabled, { backgroundColor: colors.input }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => selectValue(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.banner },
  target: {
    flexGrow: 1,
    minWidth: '20%',
    minHeight: sizes.touchTarget,
    padding: radii.banner - radii.segment,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.segment,
  },
  disabled: { opacity: opacities.disabled },
  pressed: { opacity: opacities.pressed },
});
