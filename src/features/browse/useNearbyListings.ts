import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getNearbyListings, type ListingSearch, type ListingSummary } from '@/api/listings';
import { flattenPages } from '@/features/listings/queries';
import { listingKeys } from '@/features/listings/queryKeys';
import { useAccount } from '@/features/session/useAccount';
import { useIsOnline } from '@/lib/useIsOnline';

import type { BrowseFilters } from './filters';

/** Each pause in typing is a query of its own, so these are kept briefly and only in memory. */
const TEXT_SEARCH_OPTIONS = { gcTime: 5 * 60_000, meta: { persist: false } };

/** `data` is the flat list of the loaded pages. */
export function useNearbyListings(
  filters: BrowseFilters,
): UseInfiniteQueryResult<ListingSummary[]> {
  const { homeLat, homeLng, radiusKm } = useAccount();
  const isOnline = useIsOnline();
  const search: ListingSearch = { ...filters, lat: homeLat, lng: homeLng, radiusKm };

  return useInfiniteQuery({
    queryKey: listingKeys.nearby(search),
    queryFn: ({ pageParam, signal }) => getNearbyListings({ ...search, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
    // The previous cards stay while the next search loads. Offline, they would stay for good.
    placeholderData: (previous) =>
      isOnline && previous?.pages[0]?.items.length ? previous : undefined,
    ...(filters.q !== '' && TEXT_SEARCH_OPTIONS),
  });
}
