/** Colors of the brand and of what covers photos; they are the same in both themes. */
const fixedColors = {
  brand: '#0B5D58',
  'on-brand': '#FFFFFF',
  'on-brand-muted': '#C4E3DE',
  swap: '#F6B94E',
  'on-swap': '#2B1C02',
  scrim: '#000000',
  'on-scrim': '#FFFFFF',
};

const light = {
  ...fixedColors,
  background: '#F4F5F3',
  surface: '#FFFFFF',
  'surface-muted': '#E8ECEA',
  'surface-raised': '#FFFFFF',
  border: '#E1E6E3',
  'border-strong': '#7F8C89',
  foreground: '#0D1B1A',
  'foreground-muted': '#566461',
  primary: '#0B5D58',
  'on-primary': '#FFFFFF',
  'primary-text': '#0B5D58',
  'primary-subtle': '#DFF0ED',
  'swap-text': '#7A4A00',
  'swap-subtle': '#FDF0D7',
  danger: '#B3321B',
  'on-danger': '#FFFFFF',
  'danger-subtle': '#FCEAE6',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  ...fixedColors,
  background: '#0A1212',
  surface: '#141F1E',
  'surface-muted': '#202D2B',
  'surface-raised': '#384846',
  border: '#263433',
  'border-strong': '#677673',
  foreground: '#EDF3F1',
  'foreground-muted': '#9EADA9',
  primary: '#177C75',
  'on-primary': '#FFFFFF',
  'primary-text': '#6CD6C9',
  'primary-subtle': '#123634',
  'swap-text': '#F6C875',
  'swap-subtle': '#382A0F',
  danger: '#FF8A73',
  'on-danger': '#2E0B04',
  'danger-subtle': '#3B1B15',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
