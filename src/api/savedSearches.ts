import { apiClient } from './client';
import type { Schemas } from './types';

export type SavedSearch = Schemas['SavedSearchSummary'];
export type SearchFilters = Omit<SavedSearch, 'id' | 'createdAt'>;

export async function getSavedSearches(): Promise<SavedSearch[]> {
  const { data } = await apiClient.get<Schemas['SavedSearchPage']>('/saved-searches');
  return data.items;
}

/** Returns the existing search if the member has saved the same filters. */
export async function saveSearch(filters: SearchFilters): Promise<SavedSearch> {
  const { data } = await apiClient.post<SavedSearch>('/saved-searches', filters);
  return data;
}

export async function deleteSavedSearch(searchId: string): Promise<void> {
  await apiClient.delete(`/saved-searches/${searchId}`);
}
