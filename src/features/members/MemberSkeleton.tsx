import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { ListingGridSkeleton } from '@/features/listings/ListingGridSkeleton';

export function MemberSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <Card className="mx-4 items-center gap-3 p-4">
        <Skeleton className="h-20 w-20 rounded-full" />
        <Skeleton className="h-5 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-3/5 rounded-full" />
        <Skeleton className="h-12 self-stretch rounded-control" />
      </Card>
      <Skeleton className="mx-4 h-[46px] rounded-control" />
      <ListingGridSkeleton />
    </View>
  );
}
