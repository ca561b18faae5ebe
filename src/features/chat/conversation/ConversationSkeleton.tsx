import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function ConversationSkeleton(): ReactElement {
  return (
    <View className="gap-2 p-4">
      <Skeleton className="h-14 w-2/5 rounded-card" />
      <Skeleton className="h-14 w-3/5 self-end rounded-card" />
      <Skeleton className="h-20 w-2/3 rounded-card" />
      <Skeleton className="h-14 w-1/2 self-end rounded-card" />
    </View>
  );
}
