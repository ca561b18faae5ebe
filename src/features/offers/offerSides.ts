import type { Offer, OfferItem } from '@/api/offers';

export type Role = Offer['payer'];

export interface OfferSide {
  items: OfferItem[];
  /** The money that this side hands over, in minor units. */
  amountMinor: number;
}

export function getOtherRole(role: Role): Role {
  return role === 'buyer' ? 'seller' : 'buyer';
}

/** Splits an offer into what the viewer gives and gets. */
export function getOfferSides(offer: Offer, viewerId: string): Record<'give' | 'get', OfferSide> {
  const viewerRole = viewerId === offer.buyerId ? 'buyer' : 'seller';
  const getSide = (role: Role): OfferSide => ({
    items: role === 'buyer' ? offer.buyerItems : [offer.sellerItem],
    amountMinor: offer.payer === role ? offer.amountMinor : 0,
  });
  return { give: getSide(viewerRole), get: getSide(getOtherRole(viewerRole)) };
}

/** Returns the viewer's items that are reserved for the offer and not completed yet. */
export function getItemsToComplete(offer: Offer, viewerId: string): OfferItem[] {
  return getOfferSides(offer, viewerId).give.items.filter((item) => item.isReserved);
}
