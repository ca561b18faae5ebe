import type { Deal } from '@/api/deals';
import type { Offer, OfferItem } from '@/api/offers';

import { CONVERSATION_ID, OTHER_MEMBER_ID, VIEWER_ID } from './chatFactories';

export function createOfferItem(overrides: Partial<OfferItem> = {}): OfferItem {
  return {
    listingId: 'listing-camera',
    title: 'Film camera',
    photo: null,
    isReserved: false,
    ...overrides,
  };
}

/** Returns Omar's pending proposal to swap his chair for the default account's camera. */
export function createOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    conversationId: CONVERSATION_ID,
    sellerId: OTHER_MEMBER_ID,
    buyerId: VIEWER_ID,
    senderId: OTHER_MEMBER_ID,
    counteredOfferId: null,
    kind: 'swap',
    sellerItem: createOfferItem({ listingId: 'listing-1', title: 'Reading chair' }),
    buyerItems: [createOfferItem()],
    amountMinor: 0,
    currency: 'JOD',
    payer: 'buyer',
    status: 'pending',
    endReason: null,
    createdAt: '2026-04-10T09:00:00Z',
    updatedAt: '2026-04-10T09:00:00Z',
    ...overrides,
  };
}

/** Returns a deal in which the default account is the buyer, and has not left a review. */
export function createDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: 'deal-1',
    conversationId: CONVERSATION_ID,
    sellerId: OTHER_MEMBER_ID,
    buyerId: VIEWER_ID,
    status: 'confirmed',
    ownRating: null,
    ...overrides,
  };
}
