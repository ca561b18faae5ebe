import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { ErrorBanner } from './ErrorBanner';
import { PullToRefresh } from './PullToRefresh';
import { Spinner } from './Spinner';

const contentContainerStyle = { paddingHorizontal: 16 };
// New items are added at the top, where they must be seen instead of scrolled past.
const maintainVisibleContentPosition = { disabled: true };

export interface PagedListProps<Item> extends FlashListProps<Item> {
  query: UseInfiniteQueryResult;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list of an infinite query, with pull to refresh, paging, and a retry for a failed page. */
export function PagedList<Item>({ query, ...props }: PagedListProps<Item>): ReactElement {
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  return (
    <FlashList
      contentContainerStyle={contentContainerStyle}
      maintainVisibleContentPosition={maintainVisibleContentPosition}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refetch={query.refetch} />}
      onEndReachedThreshold={1}
      onEndReached={query.isFetchNextPageError ? null : loadNextPage}
      ListFooterComponent={
        <View className="pb-10">
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <ErrorBanner error={query.error} onRetry={loadNextPage} />
          )}
        </View>
      }
      {...props}
    />
  );
}
