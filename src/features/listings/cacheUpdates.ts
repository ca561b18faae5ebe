import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Listing, ListingStatus, ListingSummary } from '@/api/listings';
import { matchKeys } from '@/features/matches/queryKeys';
import { memberKeys } from '@/features/members/queryKeys';
import { savedKeys } from '@/features/saved/queryKeys';

import { flattenPages } from './queries';
import { listingKeys } from './queryKeys';

type ListingPages = InfiniteData<{ items: ListingSummary[] }>;

function removeFromLists(queryClient: QueryClient, queryKey: QueryKey, listingId: string): void {
  queryClient.setQueriesData<ListingPages>({ queryKey }, (data) => {
    // Returning undefined leaves a list as it is, so that a stale one is still refetched.
    if (!data || !flattenPages(data).some(({ id }) => id === listingId)) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== listingId),
    }));
    return { ...data, pages };
  });
}

/** Removes a listing from Browse and from every segment of Mine. */
export function removeListedListing(queryClient: QueryClient, listingId: string): void {
  removeFromLists(queryClient, listingKeys.nearbyLists, listingId);
  removeFromLists(queryClient, listingKeys.ownLists, listingId);
}

/** Removes a listing that was deleted or hidden from every list that can lead to its screen. */
export function removeUnavailableListing(queryClient: QueryClient, listingId: string): void {
  removeListedListing(queryClient, listingId);
  removeFromLists(queryClient, savedKeys.favoriteList, listingId);
  void queryClient.invalidateQueries({ queryKey: memberKeys.all });
}

/** Refetches Mine, and the swap matches that are derived from it. */
export function invalidateOwnListings(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listingKeys.ownLists });
  void queryClient.invalidateQueries({ queryKey: matchKeys.all });
}

/** Shows a new status before the lists have been refetched. */
export function applyListingStatus(
  queryClient: QueryClient,
  listingId: string,
  status: ListingStatus,
): void {
  queryClient.setQueryData<Listing>(
    listingKeys.detail(listingId),
    (listing) => listing && { ...listing, status },
  );
  if (status !== 'active') removeFromLists(queryClient, listingKeys.nearbyLists, listingId);
}

/** Handles the `listing:update` event. */
export function applyListingUpdate(
  queryClient: QueryClient,
  { id, status }: Pick<ListingSummary, 'id' | 'status'>,
): void {
  applyListingStatus(queryClient, id, status);
  void queryClient.invalidateQueries({ queryKey: listingKeys.detail(id) });
  invalidateOwnListings(queryClient);
  if (status === 'active') {
    void queryClient.invalidateQueries({ queryKey: listingKeys.nearbyLists });
  }
}

/** Stores a listing that its owner has published or edited, and refreshes the lists. */
export function applySavedListing(queryClient: QueryClient, listing: Listing): void {
  queryClient.setQueryData(listingKeys.detail(listing.id), listing);
  void queryClient.invalidateQueries({ queryKey: listingKeys.nearbyLists });
  void queryClient.invalidateQueries({ queryKey: memberKeys.listings(listing.ownerId) });
  invalidateOwnListings(queryClient);
}
