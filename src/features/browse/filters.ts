import type { Category, ListingType } from '@/api/listings';

export interface BrowseFilters {
  q: string;
  category: Category | null;
  type: ListingType | null;
  /** In minor units of `currency`. */
  maxPrice: number | null;
  currency: string | null;
}

export const NO_FILTERS: BrowseFilters = {
  q: '',
  category: null,
  type: null,
  maxPrice: null,
  currency: null,
};

/** Counts the filters of the filter sheet, which exclude the search text. */
export function countSheetFilters({ category, type, maxPrice }: BrowseFilters): number {
  return [category, type, maxPrice].filter((value) => value !== null).length;
}

export function hasFilters(filters: BrowseFilters): boolean {
  return filters.q !== '' || countSheetFilters(filters) > 0;
}
