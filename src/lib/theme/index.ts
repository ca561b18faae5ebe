export { fontAssets } from './fonts';
export type { ColorScheme, ColorToken } from './palettes';
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
