import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Divider, SplitRow, Text } from '@/components';
import { trackRecordText } from '@/i18n/track-record';
import { formatNumber, formatPercent } from '@/lib/format-number';
import { spacing, useTheme } from '@/theme';

import {
  type Axis,
  type CalibrationPoint,
  computeAxis,
  getAxisPosition,
  listAxisTicks,
} from './calibration-scale';

const text = trackRecordText.calibration;

const TRACK_HEIGHT = 26;
const CENTER_Y = TRACK_HEIGHT / 2;
const INTERVAL_THICKNESS = 12;
const INTERVAL_OPACITY = 0.25;

/** One row per confidence range: the stated chance against the observed win rate. */
export function CalibrationChart({ points }: { points: CalibrationPoint[] }) {
  const axis = computeAxis(points);
  return (
    <View style={styles.chart}>
      {points.map((point) => (
        <CalibrationRow key={point.minConfidence} point={point} axis={axis} />
      ))}
      <View aria-hidden style={styles.chart}>
        <SplitRow>
          {listAxisTicks(axis).map((tick) => (
            <Text key={tick} variant="badge" weight="regular" color="textSecondary">
              {formatPercent(tick)}
            </Text>
          ))}
        </SplitRow>
        <Divider />
        <SplitRow>
          <LegendItem label={text.statedLegend} width={spacing.sm}>
            <StatedMark x="50%" />
          </LegendItem>
          <LegendItem label={text.observedLegend} width={spacing.lg}>
            <ObservedMark x="50%" />
          </LegendItem>
          <LegendItem label={text.intervalLegend} width={spacing.xl}>
            <IntervalMark startX="25%" endX="75%" />
          </LegendItem>
        </SplitRow>
      </View>
    </View>
  );
}

function formatConfidenceRange({ minConfidence, maxConfidence }: CalibrationPoint): string {
  const prefix = minConfidence === maxConfidence ? '' : `${formatNumber(minConfidence * 100)}–`;
  return prefix + formatPercent(maxConfidence);
}

function CalibrationRow({ point, axis }: { point: CalibrationPoint; axis: Axis }) {
  const { colors } = useTheme();
  const getX = (rate: number) => getAxisPosition(rate, axis);
  return (
    <View accessible>
      <SplitRow>
        <Text variant="label" weight="semibold">
          {text.stated(formatConfidenceRange(point))}
        </Text>
        <Text variant="label" weight="medium" color="accent">
          {text.observed(formatPercent(point.winRate), point.sampleSize)}
        </Text>
      </SplitRow>
      <Svg width="100%" height={TRACK_HEIGHT}>
        <Line x1="0%" x2="100%" y1={CENTER_Y} y2={CENTER_Y} stroke={colors.border} />
        {listAxisTicks(axis).map((tick) => (
          <Line
            key={tick}
            x1={getX(tick)}
            x2={getX(tick)}
            y1="35%"
            y2="65%"
            stroke={colors.border}
            strokeWidth={2}
          />
        ))}
        <IntervalMark startX={getX(point.interval.low)} endX={getX(point.interval.high)} />
        <StatedMark x={getX(point.meanConfidence)} />
        <ObservedMark x={getX(point.winRate)} />
      </Svg>
    </View>
  );
}

function IntervalMark({ startX, endX }: { startX: string; endX: string }) {
  const { colors } = useTheme();
  return (
    <Line
      x1={startX}
      x2={endX}
      y1={CENTER_Y}
      y2={CENTER_Y}
      stroke={colors.accent}
      strokeOpacity={INTERVAL_OPACITY}
      strokeWidth={INTERVAL_THICKNESS}
      strokeLinecap="round"
    />
  );
}

function StatedMark({ x }: { x: string }) {
  const { colors } = useTheme();
  return <Line x1={x} x2={x} y1="10%" y2="90%" stroke={colors.text} strokeWidth={2} />;
}

function ObservedMark({ x }: { x: string }) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={CENTER_Y} r={INTERVAL_THICKNESS / 2} fill={colors.accent} />;
}

type LegendItemProps = { label: string; width: number; children: ReactNode };

function LegendItem({ label, width, children }: LegendItemProps) {
  return (
    <View style={styles.legendItem}>
      <Svg width={width} height={TRACK_HEIGHT}>
        {children}
      </Svg>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
