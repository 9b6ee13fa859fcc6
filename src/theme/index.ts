export { useChartTheme, useNavigationTheme } from './library-themes';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useAppFonts } from './use-app-fonts';
export { useTheme } from './use-theme';
