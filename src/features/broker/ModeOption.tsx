import { Pressable, StyleSheet } from 'react-native';

import type { TradingMode } from '@/api/types';
import { Card, Icon, ListRow } from '@/components';
import { brokerText } from '@/i18n/broker';
import { playSelectionHaptic } from '@/motion';
import { opacities, spacing } from '@/theme';

const ICON_PROPS = {
  paper: { icon: 'file-text', iconTone: 'accent' },
  live: { icon: 'dollar-sign', iconTone: 'warning' },
} as const;

type Props = {
  mode: TradingMode;
  selected: boolean;
  disabled: boolean;
  onSelect: (mode: TradingMode) => void;
};

export function ModeOption({ mode, selected, disabled, onSelect }: Props) {
  function selectMode() {
    playSelectionHaptic();
    onSelect(mode);
  }

  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={selectMode}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card highlighted={selected} style={styles.card}>
        <ListRow
          {...brokerText.modes[mode]}
          {...ICON_PROPS[mode]}
          trailing={
            <Icon
              name={selected ? 'check-circle' : 'circle'}
              size="lg"
              color={selected ? 'accent' : 'textSecondary'}
            />
          }
        />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
  pressed: { opacity: opacities.pressed },
});
