import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { type Mode, ModeBadge } from './ModeBadge';
import { Text } from './Text';

type Props = { title: string; mode?: Mode; trailing?: ReactNode };

export function TabHeader({ title, mode, trailing }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        {mode && <ModeBadge mode={mode} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
