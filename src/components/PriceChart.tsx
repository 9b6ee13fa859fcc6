import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { commonText } from '@/i18n/common';
import { formatMoney, type Numeric } from '@/lib/format-number';
import { type ColorName, radii, spacing, useChartTheme, useTheme } from '@/theme';

import { Badge } from './Badge';
import { computeLabelPlacements, computePriceDomain } from './price-chart-layout';
import { Text } from './Text';

type Props = {
  /** Oldest first. Points are spaced evenly, so hours when the market is closed leave no gap. */
  prices: readonly Numeric[];
  height: number;
  /** Fills the free height of the parent, with `height` as the minimum. */
  grows?: boolean;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  entryPrice?: Numeric | null;
  stopPrice?: Numeric | null;
  /** Enables scrubbing. Receives the index under the finger, then null on release. */
  onScrub?: (index: number | null) => void;
};

type Level = { price: number; label: string; tone: 'accent' | 'loss' };

// LineChart has no padding option. It reserves these insets for axis labels even when they are empty.
const CHART_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };
const DOT_RADIUS = 4;
const LABEL_ROW_HEIGHT = 32;

const formatEmptyLabel = () => '';

function buildLevels(entryPrice: Numeric | null, stopPrice: Numeric | null): Level[] {
  const levels: Level[] = [];
  if (entryPrice !== null) {
    const label = commonText.entryLevel(formatMoney(entryPrice));
    levels.push({ price: Number(entryPrice), label, tone: 'accent' });
  }
  if (stopPrice !== null) {
    const label = commonText.stopLevel(formatMoney(stopPrice));
    levels.push({ price: Number(stopPrice), label, tone: 'loss' });
  }
  return levels;
}

export const PriceChart = memo(function PriceChart({
  prices,
  height: minHeight,
  grows = false,
  label,
  color = 'text',
  entryPrice = null,
  stopPrice = null,
  onScrub,
}: Props) {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * spacing.lg);
  const [height, setHeight] = useState(minHeight);
  const frameStyle = { minHeight, flexGrow: grows ? 1 : 0 };

  if (prices.length < 2) {
    return (
      <View style={[styles.placeholder, frameStyle, { backgroundColor: colors.input }]}>
        <Text variant="label" color="textSecondary">
          {commonText.chartUnavailable}
        </Text>
      </View>
    );
  }

  const values = prices.map(Number);
  const levels = buildLevels(entryPrice, stopPrice);
  const domain = computePriceDomain([...values, ...levels.map((level) => level.price)]);
  const plotHeight = height - CHART_INSETS.top - CHART_INSETS.bottom;

  return (
    <View
      testID="price-chart"
      style={[frameStyle, !onScrub && styles.inert]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another one reports a width of 0.
        if (layout.width === 0) return;
        setWidth(layout.width);
        setHeight(layout.height);
      }}
    >
      <View style={styles.chart}>
        <LineChart
          accessibilityLabel={label}
          data={values.map((price, index) => ({ index, price }))}
          xKey="index"
          series={[
            { yKey: 'price', color: colors[color], strokeWidth: 2, strokeLinejoin: 'round' },
          ]}
          width={width + CHART_INSETS.left + CHART_INSETS.right - DOT_RADIUS}
          height={height}
          theme={chartTheme}
          yDomain={domain}
          yAxisLabelWidth={0}
          labelStrategy="hide"
          formatXLabel={formatEmptyLabel}
          formatYLabel={formatEmptyLabel}
          referenceLines={levels.map((level) => ({
            y: level.price,
            color: colors[level.tone],
            strokeWidth: 1,
            strokeDasharray: [2, 4],
          }))}
          renderDot={({ dataIndex, x, y }) =>
            dataIndex === values.length - 1 && (
              <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors[color]} />
            )
          }
          activeDot={{ radius: DOT_RADIUS + 1, fill: colors[color], stroke: colors.background }}
          crosshair={{ color: colors.textSecondary }}
          tooltip={false}
          interaction={
            onScrub && {
              mode: 'scrub',
              selectionPersistence: 'whileActive',
              onSelect: (event) => onScrub(event.index),
              onGestureEnd: () => onScrub(null),
            }
          }
        />
      </View>
      {computeLabelPlacements(levels, values, domain, plotHeight).map((level) => (
        <View
          key={level.tone}
          style={[styles.labelRow, styles[level.side], { top: CHART_INSETS.top + level.y }]}
        >
          <Badge label={level.label} tone={level.tone} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.banner },
  inert: { pointerEvents: 'none' },
  chart: { position: 'absolute', left: -CHART_INSETS.left },
  labelRow: {
    position: 'absolute',
    height: LABEL_ROW_HEIGHT,
    marginTop: -LABEL_ROW_HEIGHT / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
});
