import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { deleteListing, updateListing, type Listing, type ListingStatus } from '@/api/listings';
import { showToast } from '@/components/toastStore';

import {
  applyListingStatus,
  applySavedListing,
  invalidateOwnListings,
  removeListedListing,
  removeUnavailableListing,
} from '../cacheUpdates';
import { listingKeys } from '../queryKeys';

/** The statuses that an owner can choose; `archived` results from deletion. */
export type OwnerStatus = Exclude<ListingStatus, 'archived'>;

export interface StatusChange {
  listingId: string;
  status: OwnerStatus;
  /** The member whom the item is for, or null for someone else. */
  counterpartyId?: string | null;
}

/** Returns a function that restores the listing queries to their current data. */
function createRollback(queryClient: QueryClient): () => void {
  const snapshot = queryClient.getQueriesData({ queryKey: listingKeys.all });
  return () => snapshot.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}

/** Shows the new status at once, and restores the old one if the request fails. */
export function useChangeStatus(): UseMutationResult<Listing, Error, StatusChange, () => void> {
  const { t } = useTranslation('listings');
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ listingId, ...changes }) => updateListing(listingId, changes),
    onMutate: async ({ listingId, status }) => {
      await queryClient.cancelQueries({ queryKey: listingKeys.all });
      const rollBack = createRollback(queryClient);
      applyListingStatus(queryClient, listingId, status);
      removeListedListing(queryClient, listingId);
      return rollBack;
    },
    onSuccess: (listing, { status }) => {
      applySavedListing(queryClient, listing);
      showToast(t(`statusChanged.${status}`));
    },
    onError: (error, _change, rollBack) => {
      rollBack?.();
      showToast(getErrorMessage(error), 'error');
      // A refusal can mean that the listing has changed on another device.
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
    },
  });
}

export function useDeleteListing(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation('listings');
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (listingId) => deleteListing(listingId),
    onSuccess: (_data, listingId) => {
      applyListingStatus(queryClient, listingId, 'archived');
      removeUnavailableListing(queryClient, listingId);
      invalidateOwnListings(queryClient);
      showToast(t('deleteSheet.done'));
    },
  });
}
