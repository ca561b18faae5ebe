import { normalizeDigits } from '../text';
import { getCurrencyExponent } from './currencies';

export type PriceErrorCode =
  'required' | 'negative' | 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';

export type ParsedPrice =
  { priceMinor: number; errorCode?: never } | { priceMinor?: never; errorCode: PriceErrorCode };

/** The limit of the API, which is below Number.MAX_SAFE_INTEGER. */
const MAX_PRICE_MINOR = 10 ** 15;

const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const COMMA_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2},\d{3}$/;

/** The accepted notations, in order of precedence. Each captures the whole and fractional part. */
const NOTATIONS = [
  /^(\d*)(?:\.(\d*))?$/, // 1250.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,250.5
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 250,5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.250,5
  /^(\d*),(\d*)$/, // 1250,5
];

function normalizePriceText(text: string): string {
  return normalizeDigits(text)
    .replace(BIDI_CONTROLS, '')
    .replace(/\u066B/g, '.') // Arabic decimal separator
    .replace(/\u060C/g, ',') // Arabic comma
    .replace(/[\s\u066C]+/g, ' ') // Spaces and the Arabic thousands separator
    .trim();
}

/** Converts typed major units to minor units by shifting digits, with no floating point. */
export function parsePrice(text: string, currency: string): ParsedPrice {
  const priceText = normalizePriceText(text);
  const exponent = getCurrencyExponent(currency);

  if (priceText === '') return { errorCode: 'required' };
  if (/^[-−]/.test(priceText)) return { errorCode: 'negative' };
  if (exponent >= 3 && COMMA_BEFORE_THREE_DIGITS.test(priceText)) return { errorCode: 'ambiguous' };

  const match = NOTATIONS.map((notation) => notation.exec(priceText)).find(Boolean);
  if (!match || !/\d/.test(priceText)) return { errorCode: 'invalid' };

  const [, whole = '', fraction = ''] = match;
  if (fraction.length > exponent) return { errorCode: 'tooManyDecimals' };

  const priceMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
  return priceMinor > MAX_PRICE_MINOR ? { errorCode: 'tooLarge' } : { priceMinor };
}
