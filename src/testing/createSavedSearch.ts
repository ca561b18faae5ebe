import type { SavedSearch } from '@/api/savedSearches';

export function createSavedSearch(overrides: Partial<SavedSearch> = {}): SavedSearch {
  return {
    id: 'search-1',
    q: 'road bike',
    category: null,
    type: null,
    maxPrice: null,
    currency: null,
    createdAt: '2026-04-10T09:00:00Z',
    ...overrides,
  };
}
