import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { Text } from './Text';

type Props = { label: string; value: string; valueColor?: ColorName; testID?: string };

/** A label and its figure, as one row of a ListGroup. */
export function ValueRow({ label, value, valueColor, testID }: Props) {
  return (
    <View accessible style={styles.row} testID={testID}>
      <Text color="textSecondary">{label}</Text>
      <Text weight="semibold" color={valueColor} tabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
