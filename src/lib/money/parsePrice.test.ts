import { formatPriceInput } from './formatPrice';
import { parsePrice } from './parsePrice';

test.each([
  ['150', 'JOD', 150_000],
  ['١٢٫٥', 'JOD', 12_500],
  ['18.60', 'KWD', 18_600],
  ['1.005', 'KWD', 1005],
  ['19.99', 'USD', 1999],
  ['500', 'JPY', 500],
  ['1,250', 'EGP', 125_000],
  ['1 250', 'EGP', 125_000],
  ['12,5', 'EGP', 1250],
  ['25000000', 'IQD', 25_000_000_000],
  ['0', 'JOD', 0],
  ['.5', 'JOD', 500],
  ['0,250', 'JOD', 250],
  ['1,250.500', 'JOD', 1_250_500],
  ['1,250,000', 'IQD', 1_250_000_000],
  ['1.250,50', 'EUR', 125_050],
  ['١٬٢٥٠', 'JOD', 1_250_000],
  ['١٢،٥', 'SAR', 1250],
  ['\u200F 45 ', 'JOD', 45_000],
])('%p %s is %d minor units', (text, currency, priceMinor) => {
  expect(parsePrice(text, currency)).toEqual({ priceMinor });
});

test.each([
  ['1,250', 'JOD', 'ambiguous'],
  ['1.234', 'USD', 'tooManyDecimals'],
  ['5.5', 'JPY', 'tooManyDecimals'],
  ['-5', 'JOD', 'negative'],
  ['1e3', 'JOD', 'invalid'],
  ['1.2.3', 'USD', 'invalid'],
  ['12 5', 'USD', 'invalid'],
  ['.', 'USD', 'invalid'],
  ['  ', 'USD', 'required'],
  ['99999999999999999999', 'USD', 'tooLarge'],
])('%p %s is refused as %s', (text, currency, errorCode) => {
  expect(parsePrice(text, currency)).toEqual({ errorCode });
});

test.each([
  [1250, 'JOD'],
  [5, 'USD'],
  [500, 'JPY'],
  [0, 'EGP'],
])('the prefilled text of %d %s parses back to it', (priceMinor, currency) => {
  expect(parsePrice(formatPriceInput(priceMinor, currency), currency)).toEqual({ priceMinor });
});
