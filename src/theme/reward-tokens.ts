// Season rewards look the same in the light and the dark theme.

export const medalColors = {
  bronze: '#A9622F',
  silver: '#737D8E',
  gold: '#B8860B',
  mark: '#FFFFFF',
};

const classicPalette = {
  background: '#2F55F4',
  surface: '#2141C9',
  text: '#FFFFFF',
  textSecondary: '#E6EBFF',
  highlight: '#FFFFFF',
  onHighlight: '#2F55F4',
};

export type StoryPalette = typeof classicPalette;

export const storyPalettes = {
  classic: classicPalette,
  dusk: {
    background: '#3A1F4B',
    surface: '#553068',
    text: '#FFF4EC',
    textSecondary: '#E3C8E0',
    highlight: '#FFB38A',
    onHighlight: '#3A1F4B',
  },
  frost: {
    background: '#EAF4FA',
    surface: '#CFE4F1',
    text: '#0D2B3E',
    textSecondary: '#3F6075',
    highlight: '#0F5E8C',
    onHighlight: '#FFFFFF',
  },
  midnight: {
    background: '#0A0B0E',
    surface: '#20232C',
    text: '#F3F5F9',
    textSecondary: '#A3ABB9',
    highlight: '#EBCB7B',
    onHighlight: '#0A0B0E',
  },
} satisfies Record<string, StoryPalette>;

export type StoryStyle = keyof typeof storyPalettes;

/** The story's measurements are pixels of the exported image. */
export const storyLayout = {
  width: 1080,
  height: 1920,
  // A story viewer draws its own controls over these margins.
  topMargin: 270,
  bottomMargin: 385,
  sideMargin: 96,
  tileRadius: 64,
  badgeRadius: 18,
};

export const storyTypography = {
  figure: { weight: 'semibold', fontSize: 176, lineHeight: 196, letterSpacing: -6 },
  headline: { weight: 'semibold', fontSize: 84, lineHeight: 98, letterSpacing: -2.5 },
  title: { weight: 'semibold', fontSize: 58, lineHeight: 72, letterSpacing: -1 },
  body: { weight: 'medium', fontSize: 44, lineHeight: 56, letterSpacing: 0 },
  label: { weight: 'medium', fontSize: 34, lineHeight: 46, letterSpacing: 0 },
  footnote: { weight: 'regular', fontSize: 26, lineHeight: 36, letterSpacing: 0 },
} as const;
