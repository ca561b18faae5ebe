import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { PullToRefresh } from '@/components/PullToRefresh';
import { QueryState } from '@/components/QueryState';
import { ListingGrid } from '@/features/listings/ListingGrid';
import type { ListingPair } from '@/features/listings/ListingGridRow';
import { ListingGridSkeleton } from '@/features/listings/ListingGridSkeleton';

import { useBrowseStore } from './browseStore';
import { EmptyResults } from './EmptyResults';
import { SearchSummary } from './SearchSummary';
import { useNearbyListings } from './useNearbyListings';

export function BrowseResults(): ReactElement {
  const filters = useBrowseStore((state) => state.filters);
  const query = useNearbyListings(filters);
  const gridRef = useRef<FlashListRef<ListingPair>>(null);

  useScrollToTop(gridRef);

  useEffect(() => {
    gridRef.current?.scrollToTop({ animated: false });
  }, [filters]);

  return (
    <QueryState
      query={query}
      skeleton={<ListingGridSkeleton />}
      isEmpty={(listings) => listings.length === 0}
      empty={
        <EmptyResults
          filters={filters}
          refreshControl={<PullToRefresh refetch={query.refetch} />}
        />
      }
    >
      {(listings) => (
        // The previous cards are dimmed while the next search loads.
        <View
          aria-busy={query.isPlaceholderData}
          className={query.isPlaceholderData ? 'flex-1 opacity-50' : 'flex-1 opacity-100'}
        >
          <ListingGrid
            ref={gridRef}
            listings={listings}
            query={query}
            ListHeaderComponent={<SearchSummary filters={filters} />}
          />
        </View>
      )}
    </QueryState>
  );
}
