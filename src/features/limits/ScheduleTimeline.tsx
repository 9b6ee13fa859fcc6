import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { radii, spacing, useTheme } from '@/theme';

import {
  formatMinuteOfDay,
  getMinuteOfDay,
  type LocalWindow,
  type OffsetRange,
  SCHEDULE_STEP_MINUTES,
} from './schedule-range';

type Props = { localWindow: LocalWindow; range: OffsetRange };

/** The trading day as a row of segments, with those inside `range` filled. */
export function ScheduleTimeline({ localWindow, range }: Props) {
  const { colors } = useTheme();
  const segmentOffsets = Array.from(
    { length: localWindow.minuteCount / SCHEDULE_STEP_MINUTES },
    (_, index) => index * SCHEDULE_STEP_MINUTES,
  );

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.row}>
        {segmentOffsets.map((offset) => {
          const isSelected = range.start <= offset && offset < range.end;
          const backgroundColor = isSelected ? colors.accent : colors.border;
          return <View key={offset} style={[styles.segment, { backgroundColor }]} />;
        })}
      </View>
      <View style={styles.row}>
        {[0, localWindow.minuteCount / 2, localWindow.minuteCount].map((offset) => (
          <Text
            key={offset}
            variant="badge"
            weight="regular"
            color="textSecondary"
            style={styles.label}
          >
            {formatMinuteOfDay(getMinuteOfDay(localWindow, offset))}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  segment: { width: spacing.xs, height: spacing.xl, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
