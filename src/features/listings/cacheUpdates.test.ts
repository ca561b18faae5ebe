import { QueryClient } from '@tanstack/react-query';

import type { Listing } from '@/api/listings';
import { savedKeys } from '@/features/saved/queryKeys';
import { createListing } from '@/testing/createListing';

import { applyListingUpdate, removeUnavailableListing } from './cacheUpdates';
import { listingKeys } from './queryKeys';

const chair = createListing();
const bike = createListing({ id: 'listing-2' });
const browseKey = listingKeys.nearby({});

function createPages(items: Listing[]): object {
  return { pages: [{ items }], pageParams: [undefined] };
}

function createQueryClient(browseListings: Listing[]): QueryClient {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(browseKey, createPages(browseListings));
  return queryClient;
}

test('a listing that becomes reserved leaves Browse', () => {
  const queryClient = createQueryClient([chair, bike]);

  applyListingUpdate(queryClient, { id: chair.id, status: 'reserved' });

  expect(queryClient.getQueryData(browseKey)).toEqual(createPages([bike]));
});

test('a listing that becomes active again makes Browse stale', () => {
  const queryClient = createQueryClient([bike]);

  applyListingUpdate(queryClient, { id: chair.id, status: 'active' });

  expect(queryClient.getQueryState(browseKey)?.isInvalidated).toBe(true);
});

test('an unavailable listing leaves the favorites', () => {
  const queryClient = createQueryClient([]);
  queryClient.setQueryData(savedKeys.favoriteList, createPages([chair, bike]));

  removeUnavailableListing(queryClient, chair.id);

  expect(queryClient.getQueryData(savedKeys.favoriteList)).toEqual(createPages([bike]));
});

test('a stale list that lacks the reserved listing stays stale', async () => {
  const queryClient = createQueryClient([bike]);
  await queryClient.invalidateQueries();

  applyListingUpdate(queryClient, { id: chair.id, status: 'reserved' });

  expect(queryClient.getQueryState(browseKey)?.isInvalidated).toBe(true);
});
