import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getListing,
  getListingContacts,
  getOwnListings,
  type Listing,
  type ListingContact,
  type ListingStatus,
  type OwnListing,
} from '@/api/listings';

import { listingKeys } from './queryKeys';

export function flattenPages<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function useListing(listingId: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: listingKeys.detail(listingId),
    queryFn: () => getListing(listingId),
    // Someone else may have reserved it since the last visit.
    staleTime: 0,
  });
}

/** `data` is the flat list of the loaded pages. */
export function useMyListings(status: ListingStatus): UseInfiniteQueryResult<OwnListing[]> {
  return useInfiniteQuery({
    queryKey: listingKeys.own(status),
    queryFn: ({ pageParam }) => getOwnListings(status, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
  });
}

export function useListingContacts(listingId: string): UseQueryResult<ListingContact[]> {
  return useQuery({
    queryKey: listingKeys.contacts(listingId),
    queryFn: () => getListingContacts(listingId),
    staleTime: 0,
  });
}
