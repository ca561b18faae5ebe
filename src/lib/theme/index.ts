export { fontAssets } from './fonts';
export type { ColorScheme, ColorToken } from './palettes';
export { ThemedView, ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
