import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { playSelectionHaptic } from '@/motion';
import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  /** Completes the buttons' accessible names: "Increase {label}" and "Decrease {label}". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  /** The value's minimum width, which keeps the buttons still as its text changes. */
  valueWidth?: number;
  disabled?: boolean;
};

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  valueWidth = spacing.xxl,
  disabled = false,
}: Props) {
  function changeValue(difference: number) {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={commonText.decrease(label)}
        disabled={disabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text
        variant="heading"
        align="center"
        tabular
        aria-live="polite"
        style={{ minWidth: valueWidth }}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        label={commonText.increase(label)}
        disabled={disabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
