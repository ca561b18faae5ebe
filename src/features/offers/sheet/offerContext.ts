import type { Conversation } from '@/api/conversations';
import type { ListingSummary } from '@/api/listings';
import type { Offer } from '@/api/offers';

/** What the picker shows of a listing. */
export type PickerItem = Pick<ListingSummary, 'id' | 'title' | 'photo'>;

/** Where the offer sheet was opened. With none of these, it starts empty from a listing. */
export interface OfferContext {
  /** The conversation on screen. Without one, the viewer is the buyer and is taken to it. */
  conversation?: Pick<Conversation, 'id' | 'buyerId'>;
  /** The offer to replace, whose terms prefill the form. */
  counteredOffer?: Offer;
  /** The buyer's listings that are selected at first. */
  initialItems?: PickerItem[];
}

export function getInitialItems({ counteredOffer, initialItems }: OfferContext): PickerItem[] {
  const counteredItems = counteredOffer?.buyerItems.map(({ listingId, title, photo }) => ({
    id: listingId,
    title,
    photo,
  }));
  return counteredItems ?? initialItems ?? [];
}
