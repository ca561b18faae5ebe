import { i18n } from '@/lib/i18n';
import { formatPrice } from '@/lib/money';

import type { BrowseFilters } from './filters';

function describeMaxPrice({ maxPrice, currency }: BrowseFilters): string | null {
  if (maxPrice === null || currency === null) return null;
  const price = formatPrice(maxPrice, currency);
  return maxPrice === 0 ? price : i18n.t('saved:searches.maxPrice', { price });
}

/** Returns one label for each active filter, except the search text. */
export function describeFilters(filters: BrowseFilters): string[] {
  const { category, type } = filters;
  return [
    category && i18n.t(`listings:categories.${category}`),
    type && i18n.t(`listings:types.${type}`),
    describeMaxPrice(filters),
  ].filter((label) => label !== null);
}
