import type { PropsWithChildren } from 'react';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import {
  type ColorName,
  radii,
  type TextVariant,
  type Tone,
  tones,
  typography,
  useTheme,
} from '@/theme';

/** A 320 by 300 drawing area that scales to fit its parent. */
export function Canvas({ children }: PropsWithChildren) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 300" aria-hidden>
      {children}
    </Svg>
  );
}

type PanelProps = { x: number; y: number; width: number; height: number; highlighted?: boolean };

export function Panel({ highlighted = false, ...frame }: PanelProps) {
  const { colors } = useTheme();
  const stroke = highlighted ? colors.accent : colors.border;
  return <Rect {...frame} rx={radii.card} fill={colors.panel} stroke={stroke} />;
}

type CaptionProps = {
  x: number;
  y: number;
  text: string;
  variant: TextVariant;
  color?: ColorName;
  anchor?: 'start' | 'middle';
};

export function Caption({ x, y, text, variant, color = 'text', anchor = 'start' }: CaptionProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return (
    <SvgText
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor={anchor}
    >
      {text}
    </SvgText>
  );
}

type StrokeProps = { path: string; color: ColorName; width?: number };

export function Stroke({ path, color, width = 2 }: StrokeProps) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type TagProps = { x: number; y: number; width: number; text: string; tone: Tone };

/** A tinted label, centred vertically on y. */
export function Tag({ x, y, width, text, tone }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <G>
      <Rect x={x} y={y - 12} width={width} height={24} rx={radii.badge} fill={colors[background]} />
      <Caption
        x={x + width / 2}
        y={y + 4}
        text={text}
        variant="badge"
        color={foreground}
        anchor="middle"
      />
    </G>
  );
}

type PriceLevelProps = { startX: number; endX: number; y: number; color: ColorName };

export function PriceLevel({ startX, endX, y, color }: PriceLevelProps) {
  const { colors } = useTheme();
  return <Line x1={startX} x2={endX} y1={y} y2={y} stroke={colors[color]} strokeDasharray="2 4" />;
}
