import { createContext, useContext } from 'react';

import { type Colors, darkColors, lightColors } from './tokens';

export type Theme = { colors: Colors; isDark: boolean };

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
