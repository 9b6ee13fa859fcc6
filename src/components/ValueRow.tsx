import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/theme';

import { SplitRow } from './SplitRow';
import { Text } from './Text';

type Props = { label: string; value: string; valueColor?: ColorName; testID?: string };

/** A label and its figure, as one row of a ListGroup. */
export function ValueRow({ label, value, valueColor, testID }: Props) {
  return (
    <SplitRow accessible style={styles.row} testID={testID}>
      <Text color="textSecondary">{label}</Text>
      <Text weight="semibold" color={valueColor} tabular>
        {value}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
