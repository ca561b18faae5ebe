import { suggestPrices } from './suggestPrices';

test.each([
  [45_000, 'JOD', [45_000, 41_000, 36_000]],
  [1999, 'USD', [1999, 1800, 1600]],
  [500, 'JPY', [500, 450, 400]],
  [2000, 'JOD', [2000]],
  [750, 'JOD', [750]],
  [0, 'JOD', [0]],
])('suggests prices for %d %s', (priceMinor, currency, expected) => {
  expect(suggestPrices(priceMinor, currency)).toEqual(expected);
});
