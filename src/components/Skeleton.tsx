import { useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { timings } from '@/motion';
import { opacities, radii, sizes, spacing, useTheme } from '@/theme';

import { Card } from './Card';
import { ListGroup } from './ListGroup';

type Props = { width?: DimensionValue; height?: number; radius?: keyof typeof radii };

export function Skeleton({ width = '100%', height = spacing.lg, radius = 'badge' }: Props) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, timings.pulse), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonCard() {
  return (
    <Card>
      <Skeleton width="35%" height={spacing.xl} />
      <Skeleton width="70%" />
      <Skeleton width="55%" />
      <Skeleton height={sizes.touchTarget} radius="banner" />
    </Card>
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius="full" />
          <View style={styles.lines}>
            <Skeleton width="60%" />
            <Skeleton width="35%" height={spacing.md} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
