import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface LargeTitleHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab screen. */
export function LargeTitleHeader({ title, trailing }: LargeTitleHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
