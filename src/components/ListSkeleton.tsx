import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  /** Replaces the gutter. */
  className?: string;
}

export function ListSkeleton({
  rowCount = 5,
  className = 'px-4',
}: ListSkeletonProps): ReactElement {
  return (
    <View className={className}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3.5">
            <Skeleton className="h-14 w-14 rounded-thumbnail" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-2/5 rounded-full" />
              <Skeleton className="h-3 w-4/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
