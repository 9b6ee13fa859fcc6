import { Pressable, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/motion';
import { opacities, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Checkbox({ label, value, onChange }: Props) {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textSecondary };

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.box, boxColors]}>
        {value && <Icon name="check" size="sm" color="onAccent" />}
      </View>
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 2,
  },
  label: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
