import { formatNumber } from '../format';
import { getLanguage, i18n } from '../i18n';
import { getCurrencyExponent, getCurrencySymbol } from './currencies';

/** Splits minor units into digit strings; `fraction` is empty for a whole amount. */
function splitPrice(priceMinor: number, currency: string): { whole: string; fraction: string } {
  const exponent = getCurrencyExponent(currency);
  const digits = String(priceMinor).padStart(exponent + 1, '0');
  const whole = digits.slice(0, digits.length - exponent);
  const fraction = digits.slice(whole.length);
  return { whole, fraction: Number(fraction) === 0 ? '' : fraction };
}

/** Formats the decimal separator and the digits after it, in the locale's characters. */
function formatFraction(fraction: string): string {
  // NumberFormat.formatToParts, which names the separator, aborts on iOS.
  const separator = formatNumber(0, { minimumFractionDigits: 1 }).charAt(1);
  // The Arabic decimal and thousands separators look alike: ٨٫٥٠٠ would read as 8,500.
  const digits = getLanguage() === 'ar' ? fraction.replace(/0+$/, '') : fraction;
  return separator + Array.from(digits, (digit) => formatNumber(Number(digit))).join('');
}

/** "JOD 45", "JOD 8.500", "٤٥ د.أ", or "Free" for 0 */
export function formatPrice(priceMinor: number, currency: string): string {
  if (priceMinor === 0) return i18n.t('free');
  const { whole, fraction } = splitPrice(priceMinor, currency);
  // A single Arabic thousands separator reads as the decimal one: ١٬٢٥٠ as 1.250.
  const useGrouping = getLanguage() !== 'ar' || Number(whole) >= 1_000_000;
  const amount =
    formatNumber(Number(whole), { useGrouping }) + (fraction && formatFraction(fraction));
  return i18n.t('price', { amount, currency: getCurrencySymbol(currency) });
}

/** Returns the text that prefills a price field; `parsePrice` reads it back unchanged. */
export function formatPriceInput(priceMinor: number, currency: string): string {
  const { whole, fraction } = splitPrice(priceMinor, currency);
  return fraction ? `${whole}.${fraction}` : whole;
}
