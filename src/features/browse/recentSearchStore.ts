import { createMemberStore } from '@/features/session/createMemberStore';

const MAX_RECENT_SEARCH_COUNT = 6;

/** `searches` is ordered newest first. */
export const useRecentSearchStore = createMemberStore<{ searches: string[] }>(
  { searches: [] },
  { name: 'recentSearches', version: 1 },
);

export function addRecentSearch(searchText: string): void {
  const newSearch = searchText.trim();
  if (newSearch === '') return;
  useRecentSearchStore.setState(({ searches }) => {
    const others = searches.filter((search) => search.toLowerCase() !== newSearch.toLowerCase());
    return { searches: [newSearch, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ searches: [] });
}
