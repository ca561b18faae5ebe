import { i18n } from '../i18n';
import { formatPrice } from './formatPrice';

test.each([
  ['en', 45_000, 'JOD', 'JOD 45'],
  ['en', 8500, 'JOD', 'JOD 8.500'],
  ['en', 5, 'USD', 'USD 0.05'],
  ['en', 25_000_000_000, 'IQD', 'IQD 25,000,000'],
  ['en', 500, 'JPY', 'JPY 500'],
  ['en', 0, 'JOD', 'Free'],
  ['ar', 180_000, 'JOD', '١٨٠ د.أ'],
  ['ar', 1_250_000, 'JOD', '١٢٥٠ د.أ'],
  ['ar', 25_000_000_000, 'IQD', '٢٥٬٠٠٠٬٠٠٠ د.ع'],
  ['ar', 8050, 'JOD', '٨٫٠٥ د.أ'],
])('in %s, %d minor units of %s read %p', async (language, priceMinor, currency, expected) => {
  await i18n.changeLanguage(language);

  expect(formatPrice(priceMinor, currency)).toBe(expected);
});
