export const lightColors = {
  background: '#F6F7F9',
  panel: '#FFFFFF',
  input: '#EEF0F4',
  border: '#E2E6ED',
  text: '#10131A',
  textSecondary: '#596170',
  accent: '#2F55F4',
  onAccent: '#FFFFFF',
  accentTint: '#ECF0FF',
  gain: '#0A7A53',
  gainTint: '#E4F6EE',
  loss: '#C62B37',
  lossTint: '#FDECED',
  warning: '#8F5400',
  warningTint: '#FFF2DB',
  scrim: '#10131A80',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0A0B0E',
  panel: '#14161B',
  input: '#1D2028',
  border: '#272B34',
  text: '#F3F5F9',
  textSecondary: '#A3ABB9',
  accent: '#86A0FF',
  onAccent: '#0A0B0E',
  accentTint: '#171E38',
  gain: '#3DD598',
  gainTint: '#10281F',
  loss: '#FF7A82',
  lossTint: '#33171A',
  warning: '#FFBE5C',
  warningTint: '#2F2410',
  scrim: '#000000A6',
};

/** Foreground and background pairs for badges, banners and icon circles. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'input' },
  accent: { foreground: 'accent', background: 'accentTint' },
  solid: { foreground: 'onAccent', background: 'accent' },
  gain: { foreground: 'gain', background: 'gainTint' },
  loss: { foreground: 'loss', background: 'lossTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { badge: 6, segment: 11, banner: 14, card: 18, sheet: 22, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, border: 1 } as const;

export const iconSizes = { sm: 16, md: 18, lg: 24, xl: 32 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = { overlay: '0 6px 20px rgba(0, 0, 0, 0.14)' } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.semibold, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  headline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.7,
  },
  title: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  label: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0.3 },
} as const;

export type TextVariant = keyof typeof typography;
