import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

const ROW_COUNT = 3;

function CardSkeleton(): ReactElement {
  return (
    <Card className="flex-1 p-1.5">
      <Skeleton className="aspect-square rounded-control" />
      <View className="gap-2.5 px-1.5 pb-2 pt-3">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-4/5 rounded-full" />
        <Skeleton className="h-2.5 w-3/5 rounded-full" />
      </View>
    </Card>
  );
}

export function ListingGridSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-3">
          <CardSkeleton />
          <CardSkeleton />
        </View>
      ))}
    </View>
  );
}
