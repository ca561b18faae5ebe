import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { addFavorite, getFavoriteIds, getFavorites, removeFavorite } from '@/api/favorites';
import type { ListingSummary } from '@/api/listings';
import { showToast } from '@/components/toastStore';
import { flattenPages } from '@/features/listings/queries';

import { savedKeys } from './queryKeys';

// Every card that scrolls into view observes the IDs, and would refetch them when stale.
const IDS_STALE_TIME_MS = 5 * 60_000;

interface FavoriteChange {
  listingId: string;
  isFavorite: boolean;
}

const favoriteIdsQuery = queryOptions({
  queryKey: savedKeys.favoriteIds,
  queryFn: getFavoriteIds,
  staleTime: IDS_STALE_TIME_MS,
});

export function useFavoriteCount(): number {
  return useQuery(favoriteIdsQuery).data?.length ?? 0;
}

export function useIsFavorite(listingId: string): boolean {
  const { data } = useQuery({
    ...favoriteIdsQuery,
    select: (listingIds) => listingIds.includes(listingId),
  });
  return data ?? false;
}

export function useFavorites(): UseInfiniteQueryResult<ListingSummary[]> {
  return useInfiniteQuery({
    queryKey: savedKeys.favoriteList,
    queryFn: ({ pageParam }) => getFavorites(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
    staleTime: 0,
  });
}

export function useSetFavorite(): UseMutationResult<void, Error, FavoriteChange> {
  const queryClient = useQueryClient();

  const updateIds = ({ listingId, isFavorite }: FavoriteChange): void => {
    queryClient.setQueryData<string[]>(savedKeys.favoriteIds, (listingIds = []) => {
      const otherIds = listingIds.filter((id) => id !== listingId);
      return isFavorite ? [...otherIds, listingId] : otherIds;
    });
  };

  return useMutation({
    mutationKey: savedKeys.favorites,
    // One scope sends quick successive taps in order.
    scope: { id: 'favorites' },
    mutationFn: ({ listingId, isFavorite }) =>
      isFavorite ? addFavorite(listingId) : removeFavorite(listingId),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: savedKeys.favoriteIds });
      updateIds(change);
    },
    onError: (error, { listingId, isFavorite }) => {
      updateIds({ listingId, isFavorite: !isFavorite });
      showToast(getErrorMessage(error), 'error');
    },
    onSettled: () => {
      // An earlier refetch would undo the optimistic state of the changes still queued.
      const isLastChange = queryClient.isMutating({ mutationKey: savedKeys.favorites }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey: savedKeys.favorites });
    },
  });
}
