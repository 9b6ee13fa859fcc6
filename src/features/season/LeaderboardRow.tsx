import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components';
import { seasonText } from '@/i18n/season';
import { formatNumber } from '@/lib/format-number';
import { iconSizes, sizes, spacing } from '@/theme';

import { Medal } from './Medal';

type Props = { entry: Schemas['LeaderboardEntry']; isOwn: boolean };

export function LeaderboardRow({ entry, isOwn }: Props) {
  const color = isOwn ? 'accent' : 'text';
  return (
    <View accessible testID="leaderboard-row" style={styles.row}>
      <Text weight="medium" color={isOwn ? 'accent' : 'textSecondary'} tabular style={styles.rank}>
        {entry.xp > 0 ? formatNumber(entry.rank) : seasonText.unranked}
      </Text>
      <View style={styles.identity}>
        <Text weight="medium" color={color} numberOfLines={1} style={styles.name}>
          {entry.displayName}
        </Text>
        {entry.badge && <Medal badge={entry.badge} size={iconSizes.md} />}
      </View>
      <Text weight="semibold" color={color} tabular>
        {seasonText.xp(entry.xp)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rank: { minWidth: spacing.xl },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
