import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';

import type { ListingSummary } from '@/api/listings';
import { PagedList, type PagedListProps } from '@/components/PagedList';

import { groupIntoPairs, ListingGridRow, type ListingPair } from './ListingGridRow';

interface ListingGridProps extends Omit<PagedListProps<ListingPair>, 'data' | 'renderItem'> {
  listings: ListingSummary[];
}

function renderPair({ item }: ListRenderItemInfo<ListingPair>): ReactElement {
  return <ListingGridRow {...item} />;
}

function getPairKey(pair: ListingPair): string {
  return pair.first.id;
}

export function ListingGrid({ listings, ...props }: ListingGridProps): ReactElement {
  const pairs = useMemo(() => groupIntoPairs(listings), [listings]);
  return <PagedList data={pairs} renderItem={renderPair} keyExtractor={getPairKey} {...props} />;
}
