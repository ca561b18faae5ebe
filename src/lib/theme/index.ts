export { fontAssets } from './fonts';
export { palettes, type ColorScheme, type ColorToken } from './palettes';
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
