import { palettes, type ColorToken } from './palettes';

const MIN_CONTRAST = 4.5;

const textPairs: [ColorToken, ColorToken][] = [
  ['foreground', 'background'],
  ['foreground', 'surface-raised'],
  ['foreground-muted', 'background'],
  ['foreground-muted', 'surface'],
  ['foreground-muted', 'surface-muted'],
  ['on-primary', 'primary'],
  ['primary-text', 'primary-subtle'],
  ['on-brand-muted', 'brand'],
  ['on-swap', 'swap'],
  ['swap-text', 'swap-subtle'],
  ['on-danger', 'danger'],
  ['danger', 'danger-subtle'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(...hexColors: string[]): number {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('in the %s palette', (_name, palette) => {
  test.each(textPairs)('%s is readable on %s', (text, background) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
