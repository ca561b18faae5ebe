import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import {
  deleteSavedSearch,
  getSavedSearches,
  saveSearch,
  type SavedSearch,
  type SearchFilters,
} from '@/api/savedSearches';
import { showToast } from '@/components/toastStore';

import { savedKeys } from './queryKeys';

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  return useQuery({ queryKey: savedKeys.searches, queryFn: getSavedSearches });
}

export function useSaveSearch(): UseMutationResult<SavedSearch, Error, SearchFilters> {
  const { t } = useTranslation('saved');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveSearch,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: savedKeys.searches });
      showToast(t('searches.savedToast'), 'success');
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteSavedSearch,
    onSuccess: (_result, searchId) => {
      queryClient.setQueryData<SavedSearch[]>(savedKeys.searches, (searches) =>
        searches?.filter((search) => search.id !== searchId),
      );
    },
    onError: (error) => {
      showToast(getErrorMessage(error), 'error');
      // Another device may have deleted it.
      void queryClient.invalidateQueries({ queryKey: savedKeys.searches });
    },
  });
}
