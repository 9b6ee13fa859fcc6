import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

/** Puts its children at opposite ends of a row, or on separate lines when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
