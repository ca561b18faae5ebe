import { create } from 'zustand';

import { onMemberDataReset } from '@/features/session/memberData';

import { NO_FILTERS, type BrowseFilters } from './filters';

const SEARCH_DEBOUNCE_MS = 300;

interface BrowseState {
  /** The text in the search field. It reaches `filters.q` when typing pauses. */
  searchText: string;
  filters: BrowseFilters;
}

export const useBrowseStore = create<BrowseState>(() => ({ searchText: '', filters: NO_FILTERS }));

let debounceTimeoutId: ReturnType<typeof setTimeout> | undefined;

export function updateFilters(changes: Partial<BrowseFilters>): void {
  useBrowseStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function typeSearchText(searchText: string): void {
  useBrowseStore.setState({ searchText });
  clearTimeout(debounceTimeoutId);
  debounceTimeoutId = setTimeout(() => updateFilters({ q: searchText.trim() }), SEARCH_DEBOUNCE_MS);
}

/** Replaces the search text and every filter at once. */
export function showSearch(filters: BrowseFilters): void {
  clearTimeout(debounceTimeoutId);
  useBrowseStore.setState({ searchText: filters.q, filters });
}

export function submitSearchText(searchText: string): void {
  showSearch({ ...useBrowseStore.getState().filters, q: searchText.trim() });
}

export function clearSearch(): void {
  showSearch(NO_FILTERS);
}

onMemberDataReset(clearSearch);
