import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getMemberStorageKey, onMemberDataReset } from '@/features/session/memberData';

const MAX_RECENT_SEARCH_COUNT = 6;

/** `searches` is ordered newest first. */
export const useRecentSearchStore = create<{ searches: string[] }>()(
  persist(() => ({ searches: [] as string[] }), {
    name: getMemberStorageKey('recentSearches'),
    storage: createJSONStorage(() => AsyncStorage),
  }),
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

onMemberDataReset(clearRecentSearches);
