import { getCurrencyExponent } from '@/lib/money/currencies';

const DISCOUNT_PERCENTAGES = [10, 20];

/** Returns the asking price, then discounts of it that are rounded to whole major units. */
export function suggestPrices(priceMinor: number, currency: string): number[] {
  const majorUnit = 10 ** getCurrencyExponent(currency);
  const discounts = DISCOUNT_PERCENTAGES.map(
    (percentage) => Math.round(((priceMinor / majorUnit) * (100 - percentage)) / 100) * majorUnit,
  ).filter((discount) => discount > 0 && discount < priceMinor);
  return [...new Set([priceMinor, ...discounts])];
}
