import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '@/theme';

import { Divider } from './Divider';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Gives one row of a virtualised list the appearance that it would have inside a ListGroup. */
export function ListGroupItem({ isFirst, isLast, children }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.panel, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: sizes.border, borderRightWidth: sizes.border, overflow: 'hidden' },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
