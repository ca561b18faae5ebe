import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';

const ROW_COUNT = 4;

export function OwnListingsSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} className="gap-3 p-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-[68px] w-[68px] rounded-thumbnail" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3.5 w-1/4 rounded-full" />
              <Skeleton className="h-2.5 w-2/5 rounded-full" />
            </View>
          </View>
          <View className="flex-row gap-2">
            <Skeleton className="h-11 flex-1 rounded-thumbnail" />
            <Skeleton className="h-11 flex-1 rounded-thumbnail" />
          </View>
        </Card>
      ))}
    </View>
  );
}
