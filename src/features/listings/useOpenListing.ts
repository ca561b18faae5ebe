import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import type { ListingSummary } from '@/api/listings';

import { listingKeys } from './queryKeys';

/** Opens the detail screen, which shows `listing` while it loads the rest. */
export function useOpenListing(): (listing: ListingSummary) => void {
  const queryClient = useQueryClient();
  const router = useRouter();
  return (listing) => {
    queryClient.setQueryData(listingKeys.lastOpened, listing);
    router.navigate(`/listings/${listing.id}`);
  };
}

/** Returns the list data that the detail screen of `listingId` was opened with, if any. */
export function useOpenedListing(listingId: string): ListingSummary | undefined {
  const listing = useQueryClient().getQueryData<ListingSummary>(listingKeys.lastOpened);
  return listing?.id === listingId ? listing : undefined;
}
