import { getLanguageDirection } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';
import { isolateText } from '@/lib/text';

import type { OfferSide } from './offerSides';

/** "Film camera + Floor lamp + JOD 10" */
export function formatOfferSide({ items, amountMinor }: OfferSide, currency: string): string {
  const parts = items.map((item) => item.title);
  if (amountMinor > 0) parts.push(formatPrice(amountMinor, currency));
  return parts.map((part) => isolateText(part, getLanguageDirection())).join(' + ');
}
