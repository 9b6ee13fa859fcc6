import Svg, { Polyline } from 'react-native-svg';

import type { Numeric } from '@/lib/format-number';
import { type ColorName, useTheme } from '@/theme';

import { computePriceDomain, projectPrice } from './price-chart-layout';

type Props = { prices: readonly Numeric[]; color: ColorName; width?: number; height?: number };

const STROKE_WIDTH = 1.75;

export function Sparkline({ prices, color, width = 80, height = 36 }: Props) {
  const { colors } = useTheme();
  if (prices.length < 2) return null;

  const values = prices.map(Number);
  const domain = computePriceDomain(values);
  const stepWidth = (width - 2 * STROKE_WIDTH) / (values.length - 1);
  const points = values.map((price, index) => {
    const y = projectPrice(price, domain, height - 2 * STROKE_WIDTH);
    return `${STROKE_WIDTH + index * stepWidth},${STROKE_WIDTH + y}`;
  });

  return (
    <Svg width={width} height={height} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
