import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Offer } from '@/api/offers';
import { listingKeys } from '@/features/listings/queryKeys';

import { offerKeys } from './queryKeys';

const LISTING_CHANGING_STATUSES: Offer['status'][] = ['accepted', 'cancelled', 'completed'];

/** Stores an offer from a response or from the `offer:update` event, in whichever order they come. */
export function applyOfferUpdate(queryClient: QueryClient, offer: Offer): void {
  storeNewerOffer(queryClient, offerKeys.detail(offer.id), offer);
  storeNewerOffer(queryClient, offerKeys.latest(offer.conversationId), offer);
  if (LISTING_CHANGING_STATUSES.includes(offer.status)) {
    void queryClient.invalidateQueries({ queryKey: listingKeys.all });
  }
}

function storeNewerOffer(queryClient: QueryClient, queryKey: QueryKey, offer: Offer): void {
  const cachedOffer = queryClient.getQueryData<Offer | null>(queryKey);
  if (cachedOffer && isOlder(offer, cachedOffer)) return;
  // A request in flight may have been answered before this change.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, offer);
}

function isOlder(offer: Offer, otherOffer: Offer): boolean {
  const field = offer.id === otherOffer.id ? 'updatedAt' : 'createdAt';
  return Date.parse(offer[field]) < Date.parse(otherOffer[field]);
}
