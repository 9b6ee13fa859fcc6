import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

type Props = { title: string; detail?: string };

export function SectionHeader({ title, detail }: Props) {
  return (
    <View style={styles.header}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
