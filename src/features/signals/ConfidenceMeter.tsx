import { StyleSheet, View } from 'react-native';

import { ProgressBar, SplitRow, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import { formatPercent } from '@/lib/format-number';
import { spacing } from '@/theme';

type Props = { confidence: number };

export function ConfidenceMeter({ confidence }: Props) {
  return (
    <View style={styles.meter}>
      <SplitRow>
        <Text variant="label" color="textSecondary">
          {signalsText.confidence}
        </Text>
        <Text weight="semibold" tabular>
          {formatPercent(confidence)}
        </Text>
      </SplitRow>
      <ProgressBar progress={confidence} label={signalsText.confidence} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
});
