import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferencesStore } from '@/stores/preferences-store';

import { createPaperTheme } from './library-themes';
import { darkTheme, lightTheme, ThemeContext } from './use-theme';

/** The Material icon names that Paper components request and that Feather spells differently. */
const FEATHER_NAME_BY_MATERIAL_NAME: Record<string, FeatherIconName> = {
  close: 'x',
  pencil: 'edit-2',
  'pencil-outline': 'edit-2',
  'calendar-blank': 'calendar',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Feather
      name={FEATHER_NAME_BY_MATERIAL_NAME[name] ?? (name as FeatherIconName)}
      color={color}
      size={size}
      aria-hidden
    />
  ),
};

type Props = { children: ReactNode };

export function ThemeProvider({ children }: Props) {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
