import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components';
import { radii, spacing } from '@/theme';

import { BACK_CARD_SCALE, SwipeableCard } from './SwipeableCard';

type Props = ComponentProps<typeof SwipeableCard> & { hasNextCard: boolean };

export function CardStack({ hasNextCard, ...cardProps }: Props) {
  return (
    <View style={styles.stack}>
      {hasNextCard && <Card style={[StyleSheet.absoluteFill, styles.backCard]} />}
      <SwipeableCard key={cardProps.signal.id} {...cardProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, paddingBottom: spacing.sm, marginBottom: -spacing.sm },
  backCard: {
    top: spacing.xl,
    borderRadius: radii.sheet,
    transform: [{ scaleX: BACK_CARD_SCALE }],
  },
});
