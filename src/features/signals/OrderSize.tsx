import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, SegmentedControl, Stepper, Text, ValueRow } from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatMoney, formatNumber, formatPercent } from '@/lib/format-number';
import type { Signal } from '@/query/signals';
import { spacing } from '@/theme';

type Props = { signal: Signal; qty: number; onChange: (qty: number) => void; disabled: boolean };

const { size: text } = signalsText;

const PRESET_FRACTIONS = [0.25, 0.5, 0.75, 1];
/** Below this quantity, every size is a few presses of the stepper away. */
const MIN_QTY_FOR_PRESETS = 8;

export function OrderSize({ signal, qty, onChange, disabled }: Props) {
  const { maxQty, cost, openRiskAfter, openRiskAfterFraction } = signal;
  const presets = PRESET_FRACTIONS.map((fraction) => ({
    value: String(Math.floor(maxQty * fraction)),
    label: fraction === 1 ? text.fullSize : formatPercent(fraction),
  }));

  return (
    <ListGroup>
      <View>
        <ListRow
          title={text.shares}
          subtitle={text.maximum(maxQty)}
          trailing={
            <Stepper
              label={text.stepperLabel}
              value={qty}
              min={1}
              max={maxQty}
              formatValue={formatNumber}
              onChange={onChange}
              disabled={disabled}
            />
          }
        />
        {maxQty >= MIN_QTY_FOR_PRESETS && (
          <View style={styles.presets}>
            <SegmentedControl
              label={text.presets}
              options={presets}
              value={String(qty)}
              onChange={(value) => onChange(Number(value))}
              disabled={disabled}
            />
          </View>
        )}
      </View>
      <ValueRow
        label={signalsText.estimatedCost}
        value={formatMoney(cost)}
        testID="estimated-cost"
      />
      {openRiskAfter !== null && (
        <View testID="open-risk">
          <ValueRow label={text.openRisk} value={formatMoney(openRiskAfter)} />
          <Text variant="label" color="textSecondary" style={styles.caption}>
            {text.openRiskMeaning}
            {openRiskAfterFraction !== null &&
              `: ${signalsText.ofEquity(formatPercent(openRiskAfterFraction, 1))}`}
          </Text>
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  caption: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
