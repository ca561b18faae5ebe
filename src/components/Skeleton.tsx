import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface SkeletonProps {
  /** The size and radius of the content that is loading. */
  className: string;
}

export function Skeleton({ className }: SkeletonProps): ReactElement {
  return <View className={clsx('bg-surface-muted', className)} />;
}
