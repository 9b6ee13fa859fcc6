import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components';
import { trackRecordText } from '@/i18n/track-record';
import { spacing } from '@/theme';

import { SplitLine } from './SplitLine';

/** A section title, with the badge that says where the section's figures come from. */
export function SourceHeader({ title, source }: { title: string; source: string }) {
  return (
    <View style={styles.header}>
      <SplitLine>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Badge label={source} />
      </SplitLine>
    </View>
  );
}

export function HypotheticalNotice() {
  return (
    <Text variant="label" color="textSecondary">
      {trackRecordText.hypotheticalMeaning} {trackRecordText.disclaimer}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
