import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { type Mode, ModeBadge } from './ModeBadge';
import { Text } from './Text';

type Props = { title: string; mode?: Mode; trailing?: ReactNode };

export function DetailHeader({ title, mode, trailing }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <View style={styles.backButton}>
          <IconButton
            icon="chevron-left"
            variant="plain"
            label={commonText.back}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
      <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>
        {mode && <ModeBadge mode={mode} />}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  // Aligns the chevron, not its touch target, with the screen margin.
  backButton: { marginLeft: -spacing.md },
  title: { flexShrink: 1 },
  trailing: { justifyContent: 'flex-end' },
});
