import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Badge } from './Badge';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

type Props = { title: string; detail?: string; badge?: string };

export function SectionHeader({ title, detail, badge }: Props) {
  return (
    <SplitRow style={styles.header}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      )}
      {badge !== undefined && <Badge label={badge} />}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
