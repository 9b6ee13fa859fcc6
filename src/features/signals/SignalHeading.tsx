import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components';
import { signalsText } from '@/i18n/signals';
import { spacing } from '@/theme';

type Props = { title: string; subtitleParts: string[]; isSample: boolean; trailing?: ReactNode };

export function SignalHeading({ title, subtitleParts, isSample, trailing }: Props) {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      <Text variant="label" color="textSecondary">
        {subtitleParts.join(' · ')}
      </Text>
      {isSample && <Badge label={signalsText.sampleAccount} style={styles.sampleBadge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  sampleBadge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
