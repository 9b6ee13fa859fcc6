import { StyleSheet } from 'react-native';

import { Card, Skeleton, SplitRow } from '@/components';
import { radii, spacing } from '@/theme';

export function SignalCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width="35%" height={spacing.xxl} />
      <Skeleton width="65%" />
      <Skeleton height={160} radius="banner" />
      <SplitRow>
        <Skeleton width="28%" height={spacing.xxxl} />
        <Skeleton width="28%" height={spacing.xxxl} />
        <Skeleton width="28%" height={spacing.xxxl} />
      </SplitRow>
      <Skeleton />
      <Skeleton width="80%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, borderRadius: radii.sheet },
});
