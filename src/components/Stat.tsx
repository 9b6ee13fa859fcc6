import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Text } from './Text';

type Props = {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  testID?: string;
};

export function Stat({ label, value, valueColor, caption, testID }: Props) {
  return (
    <View accessible style={styles.stat} testID={testID}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" color={valueColor} tabular>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Lays out Stats in up to three columns, which wrap at large font scales. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.md },
});
