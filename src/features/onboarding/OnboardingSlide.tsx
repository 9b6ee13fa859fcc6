import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { spacing } from '@/theme';

type Props = { illustration: ReactNode; title: string; body: string; width: number };

export function OnboardingSlide({ illustration, title, body, width }: Props) {
  return (
    <ScrollView style={{ width }} contentContainerStyle={styles.slide} alwaysBounceVertical={false}>
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>{illustration}</View>
      </View>
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {body}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  illustration: { flexGrow: 1, minHeight: 180, maxHeight: 340, marginBottom: spacing.lg },
});
