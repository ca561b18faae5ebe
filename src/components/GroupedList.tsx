import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { GroupedItem } from './GroupedItem';
import { ListSkeleton } from './ListSkeleton';
import { PagedList } from './PagedList';
import { QueryState } from './QueryState';

interface GroupedListProps<Item> {
  /** An infinite query whose `data` is the flat list of its items. */
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactNode;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A paged list of rows in one card, with its loading, empty, error and offline states. */
export function GroupedList<Item>({
  query,
  empty,
  getKey,
  renderRow,
}: GroupedListProps<Item>): ReactElement {
  return (
    <QueryState
      query={query}
      skeleton={<ListSkeleton />}
      isEmpty={(items) => items.length === 0}
      empty={empty}
    >
      {(items) => (
        <PagedList
          query={query}
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <GroupedItem index={index} itemCount={items.length}>
              {renderRow(item)}
            </GroupedItem>
          )}
        />
      )}
    </QueryState>
  );
}
