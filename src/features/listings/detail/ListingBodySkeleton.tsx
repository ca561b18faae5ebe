import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

interface ListingBodySkeletonProps {
  hasHeadline: boolean;
}

export function ListingBodySkeleton({ hasHeadline }: ListingBodySkeletonProps): ReactElement {
  return (
    <View className="gap-3">
      {hasHeadline && <Skeleton className="mt-1 h-7 w-1/3 rounded-full" />}
      {hasHeadline && <Skeleton className="h-5 w-3/5 rounded-full" />}
      <Skeleton className="h-3.5 w-full rounded-full" />
      <Skeleton className="h-3.5 w-4/5 rounded-full" />
      <Skeleton className="h-[62px] rounded-card" />
      <Skeleton className="h-[66px] rounded-card" />
      <Skeleton className="h-40 rounded-control" />
    </View>
  );
}
