import { getLanguageDirection } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';
import { isolateText } from '@/lib/text';

import type { OfferSide } from './offerSides';

const NO_BREAK_SPACE = '\u00A0';

/** "Film camera + Floor lamp + JOD 10" */
export function formatOfferSide({ items, amountMinor }: OfferSide, currency: string): string {
  const parts = items.map((item) => item.title);
  if (amountMinor > 0) parts.push(formatPrice(amountMinor, currency).replace(' ', NO_BREAK_SPACE));
  return parts.map((part) => isolateText(part, getLanguageDirection())).join(' + ');
}
