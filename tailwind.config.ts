import type { Config } from 'tailwindcss';

import { palettes } from './src/lib/theme/palettes';

// Each color is a CSS variable that ThemeProvider sets from the active palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // The preset has no type declarations, so it cannot be imported.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: { thumbnail: '14px', control: '16px', card: '22px', sheet: '28px' },
    },
  },
} satisfies Config;
