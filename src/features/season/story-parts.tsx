import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { storyText } from '@/i18n/season';
import { fontFamilies } from '@/theme';
import {
  storyLayout,
  type StoryPalette,
  storyPalettes,
  storyTypography,
} from '@/theme/reward-tokens';

type StoryColor = keyof StoryPalette;

/** scale converts pixels of the exported image to layout points. */
export const StoryContext = createContext({ palette: storyPalettes.classic, scale: 1 });

type TextProps = {
  variant: keyof typeof storyTypography;
  color?: StoryColor;
  numberOfLines?: number;
  children: ReactNode;
};

export function StoryText({ variant, color = 'text', ...textProps }: TextProps) {
  const { palette, scale } = use(StoryContext);
  const { weight, fontSize, lineHeight, letterSpacing } = storyTypography[variant];
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={{
        flexShrink: 1,
        color: palette[color],
        fontFamily: fontFamilies[weight],
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
        letterSpacing: letterSpacing * scale,
      }}
    />
  );
}

const RING_RADII = [70, 140, 210, 280, 350];
const RING_CENTERS = [
  { cx: storyLayout.width - 60, cy: -110 },
  { cx: 110, cy: storyLayout.height + 30 },
];

/** Scan rings, drawn in the margins that hold no content. */
export function StoryBackdrop() {
  const { palette } = use(StoryContext);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${storyLayout.width} ${storyLayout.height}`}>
        {RING_CENTERS.flatMap((center) =>
          RING_RADII.map((radius) => (
            <Circle
              key={`${center.cx}-${radius}`}
              {...center}
              r={radius}
              fill="none"
              stroke={palette.surface}
              strokeWidth={22}
            />
          )),
        )}
      </Svg>
    </View>
  );
}

const MARK_PATHS = { check: 'M4 13l5 5L20 7', cross: 'M5.5 5.5l13 13m0-13-13 13' };

type MarkProps = { shape: keyof typeof MARK_PATHS; size: number; color: StoryColor };

export function StoryMark({ shape, size, color }: MarkProps) {
  const { palette, scale } = use(StoryContext);
  return (
    <Svg width={size * scale} height={size * scale} viewBox="0 0 24 24">
      <Path
        d={MARK_PATHS[shape]}
        fill="none"
        stroke={palette[color]}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

// Each tile leans in the direction of its swipe.
const TILE_APPEARANCES = {
  skipped: { shape: 'cross', rotate: '-7deg', background: 'surface', color: 'text' },
  approved: { shape: 'check', rotate: '6deg', background: 'highlight', color: 'onHighlight' },
} as const;

type TileProps = { decision: keyof typeof TILE_APPEARANCES; count: number };

export function DecisionTile({ decision, count }: TileProps) {
  const { palette, scale } = use(StoryContext);
  const { shape, rotate, background, color } = TILE_APPEARANCES[decision];
  return (
    <View
      style={{
        width: 420 * scale,
        height: 440 * scale,
        padding: 48 * scale,
        justifyContent: 'space-between',
        borderRadius: storyLayout.tileRadius * scale,
        backgroundColor: palette[background],
        transform: [{ rotate }],
      }}
    >
      <StoryMark shape={shape} size={76} color={color} />
      <View>
        <StoryText variant="figure" color={color}>
          {count}
        </StoryText>
        <StoryText variant="body" color={color}>
          {storyText[decision]}
        </StoryText>
      </View>
    </View>
  );
}

export function StoryStat({ value, label }: { value: string; label: string }) {
  return (
    <View>
      <StoryText variant="title">{value}</StoryText>
      <StoryText variant="label" color="textSecondary">
        {label}
      </StoryText>
    </View>
  );
}
