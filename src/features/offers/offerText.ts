import type { Offer } from '@/api/offers';
import { i18n } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';

import { formatOfferSide } from './formatOfferSide';
import { getOfferSides } from './offerSides';

export function getOfferTitle({ counteredOfferId, kind }: Offer): string {
  return i18n.t(`offers:card.titles.${counteredOfferId ? 'counter' : kind}`);
}

/** "JOD 40", or "Film camera for Reading chair" with the sender's side first. */
export function formatOfferTerms(offer: Offer): string {
  if (offer.kind === 'price') return formatPrice(offer.amountMinor, offer.currency);

  const { give, get } = getOfferSides(offer, offer.senderId);
  return i18n.t('offers:card.swapSummary', {
    give: formatOfferSide(give, offer.currency),
    get: formatOfferSide(get, offer.currency),
  });
}

/** "Swap offer: Film camera for Reading chair", or "Accepted: JOD 40" once it has an answer. */
export function formatOfferSummary(offer: Offer, viewerId: string): string {
  const getLabel = (): string => {
    if (offer.status !== 'pending') return i18n.t(`offers:card.statuses.${offer.status}`);
    return offer.senderId === viewerId ? i18n.t('offers:summary.own') : getOfferTitle(offer);
  };
  return i18n.t('offers:summary.line', { label: getLabel(), terms: formatOfferTerms(offer) });
}
