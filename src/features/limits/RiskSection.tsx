import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow, ProgressBar, SectionHeader, Stepper, Text } from '@/components';
import { limitsText } from '@/i18n/limits';
import { formatMoney, formatPercent } from '@/lib/format-number';
import type { LimitChanges, Limits } from '@/query/limits';
import { spacing } from '@/theme';

type Props = {
  limits: Limits;
  usage: Schemas['LimitUsage'] | null;
  disabled: boolean;
  onChange: (changes: LimitChanges) => void;
};

const text = limitsText.risk;

const POSITION_COUNT_RANGE = { min: 1, max: 30 };
// The stepper counts basis points, because adding fractions accumulates rounding errors.
const DAILY_LOSS_RANGE = { min: 50, max: 1000, step: 50 };
const BASIS_POINTS_PER_UNIT = 10_000;
const STEPPER_VALUE_WIDTH = 48;

export function RiskSection({ limits, usage, disabled, onChange }: Props) {
  return (
    <>
      <SectionHeader title={text.title} detail={usage ? text.account[usage.mode] : undefined} />
      <ListGroup>
        <View>
          <ListRow
            title={text.positions}
            subtitle={text.positionsHint}
            trailing={
              <Stepper
                {...POSITION_COUNT_RANGE}
                label={text.positions}
                value={limits.maxOpenPositions}
                valueWidth={STEPPER_VALUE_WIDTH}
                disabled={disabled}
                onChange={(maxOpenPositions) => onChange({ maxOpenPositions })}
              />
            }
          />
          {usage && (
            <UsageMeter
              fraction={usage.openPositionCount / limits.maxOpenPositions}
              label={text.positionsUsage(usage.openPositionCount, limits.maxOpenPositions)}
            />
          )}
        </View>
        <View>
          <ListRow
            title={text.dailyLoss}
            subtitle={text.dailyLossHint}
            trailing={
              <Stepper
                {...DAILY_LOSS_RANGE}
                label={text.dailyLoss}
                value={Math.round(limits.dailyLossFraction * BASIS_POINTS_PER_UNIT)}
                formatValue={(basisPoints) => formatPercent(basisPoints / BASIS_POINTS_PER_UNIT, 1)}
                valueWidth={STEPPER_VALUE_WIDTH}
                disabled={disabled}
                onChange={(basisPoints) =>
                  onChange({ dailyLossFraction: basisPoints / BASIS_POINTS_PER_UNIT })
                }
              />
            }
          />
          {usage && (
            <UsageMeter
              fraction={Number(usage.lossToday) / Number(usage.dailyLossLimit) || 0}
              label={text.dailyLossUsage(
                formatMoney(usage.lossToday),
                formatMoney(usage.dailyLossLimit),
              )}
            />
          )}
        </View>
      </ListGroup>
      <Text variant="label" color="textSecondary">
        {text.dailyLossEffect}
      </Text>
    </>
  );
}

function UsageMeter({ fraction, label }: { fraction: number; label: string }) {
  const isReached = fraction >= 1;
  return (
    <View style={styles.meter}>
      <ProgressBar progress={fraction} label={label} color={isReached ? 'warning' : 'accent'} />
      <Text variant="label" color={isReached ? 'warning' : 'textSecondary'} aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
