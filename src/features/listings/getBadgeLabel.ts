import type { ListingSummary } from '@/api/listings';
import { i18n } from '@/lib/i18n';

export type BadgeListing = Pick<ListingSummary, 'type' | 'status' | 'priceMinor'>;

/** Names the type of an active listing, and the status of any other. */
export function getBadgeLabel({ type, status, priceMinor }: BadgeListing): string {
  if (status !== 'active') return i18n.t(`listings:statuses.${status}`);
  if (type === 'sale' && priceMinor === 0) return i18n.t('listings:giveaway');
  return i18n.t(`listings:types.${type}`);
}
