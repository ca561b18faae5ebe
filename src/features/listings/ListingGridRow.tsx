import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingSummary } from '@/api/listings';

import { ListingCard } from './ListingCard';

export interface ListingPair {
  first: ListingSummary;
  second: ListingSummary | undefined;
}

export function groupIntoPairs(listings: ListingSummary[]): ListingPair[] {
  return listings.flatMap((first, index) =>
    index % 2 === 0 ? [{ first, second: listings[index + 1] }] : [],
  );
}

/** Two cards of equal height, in reading order. */
export const ListingGridRow = memo(function ListingGridRow({
  first,
  second,
}: ListingPair): ReactElement {
  return (
    <View className="flex-row gap-3 pb-3">
      <ListingCard listing={first} />
      {second ? <ListingCard listing={second} /> : <View className="flex-1" />}
    </View>
  );
});
