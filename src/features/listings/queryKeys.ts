import type { ListingSearch, ListingStatus } from '@/api/listings';

export const listingKeys = {
  all: ['listings'] as const,
  nearbyLists: ['listings', 'nearby'] as const,
  nearby: (search: ListingSearch) => ['listings', 'nearby', search] as const,
  ownLists: ['listings', 'own'] as const,
  own: (status: ListingStatus) => ['listings', 'own', status] as const,
  detail: (listingId: string) => ['listings', 'detail', listingId] as const,
  contacts: (listingId: string) => ['listings', 'contacts', listingId] as const,
  lastOpened: ['listings', 'lastOpened'] as const,
};
