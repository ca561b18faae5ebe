import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

const CARD_COUNT = 2;

export function MatchListSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4">
      <Skeleton className="my-2 h-3.5 w-4/5 rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3.5 p-3">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="h-8 w-8 rounded-full" />
            <Skeleton className="h-3 w-1/3 rounded-full" />
          </View>
          <View className="flex-row gap-2">
            <Skeleton className="aspect-[4/3] flex-1 rounded-control" />
            <Skeleton className="aspect-[4/3] flex-1 rounded-control" />
          </View>
          <Skeleton className="h-3.5 w-4/5 rounded-full" />
          <Skeleton className="h-3 w-3/5 rounded-full" />
          <Skeleton className="h-11 rounded-control" />
        </Card>
      ))}
    </View>
  );
}
