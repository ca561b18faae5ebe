import { randomUUID } from 'node:crypto';

import type { Offer, OfferTerms } from '@/api/offers';

import type { Member } from './api';

/** Offers a swap of `listingIds`, or a price without any, in the member's currency. */
export async function makeOffer(
  member: Member,
  conversationId: string,
  terms: Partial<OfferTerms>,
): Promise<Offer> {
  const { data } = await member.api.post<Offer>(`/conversations/${conversationId}/offers`, {
    clientId: randomUUID(),
    kind: terms.listingIds ? 'swap' : 'price',
    amountMinor: 0,
    currency: member.account.currency,
    ...terms,
  });
  return data;
}
