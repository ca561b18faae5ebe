import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchFilters } from '@/api/savedSearches';
import { Button } from '@/components/Button';

import { useDeleteSavedSearch, useSavedSearches, useSaveSearch } from './searchQueries';

function buildSearchKey({ q, category, type, maxPrice, currency }: SearchFilters): string {
  // The server collapses whitespace, and stores a currency only with a price.
  const words = q.trim().split(/\s+/);
  return JSON.stringify([words, category, type, maxPrice, maxPrice === null ? null : currency]);
}

interface SaveSearchButtonProps {
  search: SearchFilters;
}

/** Saves the current Browse filters, or deletes the saved search that has them. */
export function SaveSearchButton({ search }: SaveSearchButtonProps): ReactElement | null {
  const { t } = useTranslation('saved');
  const { data: savedSearches } = useSavedSearches();
  const saving = useSaveSearch();
  const deletion = useDeleteSavedSearch();

  if (!search.q && !search.category && !search.type && search.maxPrice === null) return null;

  const searchKey = buildSearchKey(search);
  const savedSearch = savedSearches?.find((saved) => buildSearchKey(saved) === searchKey);
  return (
    <Button
      variant="plain"
      size="small"
      icon={savedSearch ? Check : BellPlus}
      label={t(savedSearch ? 'searches.saved' : 'searches.save')}
      isBusy={saving.isPending || deletion.isPending}
      onPress={() => (savedSearch ? deletion.mutate(savedSearch.id) : saving.mutate(search))}
    />
  );
}
