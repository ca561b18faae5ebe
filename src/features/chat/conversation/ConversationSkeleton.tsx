import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton } from '@/components/Skeleton';

/** The listing strip, the latest messages and the composer. */
export function ConversationSkeleton(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-2.5 px-4 pt-1">
        <Skeleton className="h-11 w-11 rounded-thumbnail" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-1/2 rounded-full" />
          <Skeleton className="h-3.5 w-1/4 rounded-full" />
        </View>
      </View>
      <View className="flex-1 justify-end gap-2 px-4 pb-3">
        <Skeleton className="h-14 w-2/5 rounded-card" />
        <Skeleton className="h-14 w-3/5 self-end rounded-card" />
        <Skeleton className="h-20 w-2/3 rounded-card" />
        <Skeleton className="h-14 w-1/2 self-end rounded-card" />
        <Skeleton className="mt-4 h-11 rounded-full" />
      </View>
    </View>
  );
}
