import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '@/theme';

type Props = { inset?: boolean };

export function Divider({ inset = false }: Props) {
  const { colors } = useTheme();
  return <View style={[styles.line, inset && styles.inset, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  line: { height: sizes.border },
  inset: { marginHorizontal: spacing.lg },
});
