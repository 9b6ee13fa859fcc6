import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies } from './tokens';
import { type Theme, useTheme } from './use-theme';

export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.panel,
      onSurface: colors.text,
      surfaceVariant: colors.input,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.textSecondary,
      outlineVariant: colors.border,
      error: colors.loss,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.panel,
        level2: colors.panel,
        level3: colors.panel,
        level4: colors.panel,
        level5: colors.panel,
      },
    },
  };
}

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.panel,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
      // Each font file holds one weight; a numeric fontWeight makes Android use the system font.
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      },
    }),
    [colors, isDark],
  );
}

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      background: 'transparent',
      plotBackground: 'transparent',
      axis: 'transparent',
      grid: colors.border,
      text: colors.text,
      mutedText: colors.textSecondary,
      typography: { fontFamily: fontFamilies.medium },
    }),
    [colors],
  );
}
