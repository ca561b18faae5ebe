import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

const FIELD_COUNT = 4;

export function EditorSkeleton(): ReactElement {
  return (
    <View className="gap-6 px-4 pt-6">
      <Skeleton className="h-20 w-20 rounded-control" />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-[52px] rounded-control" />
      ))}
    </View>
  );
}
