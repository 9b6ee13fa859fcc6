import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, getAmountColor, SignedAmount, Sparkline, Text } from '@/components';
import { commonText } from '@/i18n/common';
import { positionsText } from '@/i18n/positions';
import { formatMoney } from '@/lib/format-number';
import type { PositionListItem } from '@/query/positions';
import { spacing, type Tone, useTheme } from '@/theme';

import { computeUnrealizedPl, useLastPrice } from './valuation';

type Props = { position: PositionListItem };

const { badge: badgeText } = positionsText;

const SPARKLINE_WIDTH_FRACTION = 0.2;
/** Above this font scale the figures need the sparkline's space. */
const MAX_SPARKLINE_FONT_SCALE = 1.3;

function getBadge({
  protection,
  alert,
  closeRequestedAt,
}: PositionListItem): { label: string; tone: Tone } | null {
  if (protection === 'unmonitored') return { label: badgeText.unmonitored, tone: 'neutral' };
  if (protection === 'unprotected') return { label: badgeText.unprotected, tone: 'loss' };
  if (alert) return { label: badgeText.alert, tone: 'loss' };
  if (protection === 'closing' || protection === 'pending')
    return { label: badgeText[protection], tone: 'accent' };
  return closeRequestedAt ? { label: badgeText.queued, tone: 'accent' } : null;
}

export function PositionRow({ position }: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const lastPrice = useLastPrice(position);
  const unrealizedPl = computeUnrealizedPl(position, lastPrice);
  const badge = getBadge(position);

  return (
    <Pressable
      role="button"
      testID={`position-${position.symbol}`}
      onPress={() => navigation.navigate('PositionDetail', { positionId: position.id })}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.input }]}
    >
      <View style={styles.holding}>
        <Text variant="heading">{position.symbol}</Text>
        <Text variant="label" color="textSecondary">
          {positionsText.holding(position.qty, formatMoney(position.avgEntry))}
        </Text>
        {position.protection !== 'unprotected' && (
          <Text variant="label" color="textSecondary">
            {commonText.stopLevel(formatMoney(position.stopPrice))}
          </Text>
        )}
        {badge && <Badge {...badge} style={styles.badge} />}
      </View>
      {fontScale <= MAX_SPARKLINE_FONT_SCALE && (
        <Sparkline
          prices={[...position.sparkline, lastPrice]}
          color={getAmountColor(unrealizedPl)}
          width={width * SPARKLINE_WIDTH_FRACTION}
        />
      )}
      <View style={styles.valuation}>
        <Text weight="semibold" tabular>
          {formatMoney(lastPrice)}
        </Text>
        <SignedAmount amount={unrealizedPl} weight="medium" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  holding: { flex: 1, alignItems: 'flex-start' },
  badge: { marginTop: spacing.xs },
  valuation: { minWidth: '28%', alignItems: 'flex-end' },
});
