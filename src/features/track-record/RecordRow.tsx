import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, ProgressBar, SplitRow, Text } from '@/components';
import { trackRecordText } from '@/i18n/track-record';
import { formatPercent } from '@/lib/format-number';
import { spacing } from '@/theme';

import { MeanResult } from './MeanResult';

type HypotheticalRecord = Schemas['HypotheticalRecord'];

type Props = {
  title: string;
  badge?: string;
  record: HypotheticalRecord;
  /** Replaces the count of wins. */
  summary?: string;
  testID: string;
};

const text = trackRecordText.record;

function describeWins({ winCount, sampleSize }: HypotheticalRecord): string {
  return sampleSize === 0 ? text.noResults : text.winCount(winCount, sampleSize);
}

export function RecordRow({ title, badge, record, summary = describeWins(record), testID }: Props) {
  const { winRate, meanNetR } = record;
  return (
    <View accessible style={styles.row} testID={testID}>
      {badge !== undefined && <Badge label={badge} tone="accent" style={styles.badge} />}
      <SplitRow>
        <Text weight="medium">{title}</Text>
        {winRate !== null && (
          <Text weight="semibold" tabular>
            {formatPercent(winRate)}
          </Text>
        )}
      </SplitRow>
      {winRate !== null && <ProgressBar progress={winRate} label={title} style={styles.bar} />}
      <SplitRow>
        <Text variant="label" color="textSecondary">
          {summary}
        </Text>
        {meanNetR === null ? (
          <Text variant="label" color="textSecondary">
            {text.tooShort}
          </Text>
        ) : (
          <MeanResult netR={meanNetR} />
        )}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  badge: { alignSelf: 'flex-start', marginBottom: spacing.xxs },
  bar: { marginVertical: spacing.xs },
});
