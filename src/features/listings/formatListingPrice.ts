import type { ListingSummary } from '@/api/listings';
import { i18n } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';

/** Returns the price, or "Swap" for a listing that has none. */
export function formatListingPrice({
  priceMinor,
  currency,
}: Pick<ListingSummary, 'priceMinor' | 'currency'>): string {
  return priceMinor === null
    ? i18n.t('listings:types.exchange')
    : formatPrice(priceMinor, currency);
}
