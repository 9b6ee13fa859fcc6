import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing, type Tone, tones, useTheme } from '@/theme';

type Props = ViewProps & {
  /** Tints the card and removes its outline. */
  tone?: Tone;
  /** Outlines the card in the accent colour. */
  highlighted?: boolean;
};

export function Card({ tone, highlighted = false, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[tones[tone].background] : colors.panel;
  const defaultBorderColor = tone ? backgroundColor : colors.border;
  const borderColor = highlighted ? colors.accent : defaultBorderColor;
  return <View {...viewProps} style={[styles.card, { backgroundColor, borderColor }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
});
