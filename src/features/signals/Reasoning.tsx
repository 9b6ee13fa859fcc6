import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing, useTheme } from '@/theme';

type Props = {
  reasoning: string;
  /** Omits the first sentence, where the caller already shows it as the signal's headline. */
  omitsHeadline?: boolean;
};

// The space and the capital letter distinguish the end of a sentence from a decimal point.
const SENTENCE_BOUNDARY = /(?<=\. )(?=[A-Z])/;

/** The engine's reasoning: its headline, then one short paragraph for each further sentence. */
export function Reasoning({ reasoning, omitsHeadline = false }: Props) {
  const { colors } = useTheme();
  const [headline, ...sentences] = reasoning.split(SENTENCE_BOUNDARY);
  return (
    <View style={styles.paragraphs}>
      {!omitsHeadline && <Text weight="medium">{headline}</Text>}
      {sentences.map((sentence) => (
        <View key={sentence} style={[styles.sentence, { borderColor: colors.border }]}>
          <Text color="textSecondary">{sentence}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md },
  sentence: { paddingLeft: spacing.md, borderLeftWidth: spacing.xxs },
});
