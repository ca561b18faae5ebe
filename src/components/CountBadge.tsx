import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/lib/format';

import { Text } from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      className={clsx('min-h-5 min-w-5 justify-center rounded-full bg-danger px-1.5', className)}
    >
      <Text
        variant="tab"
        weight="bold"
        color="on-danger"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_COUNT ? `${formatNumber(MAX_COUNT)}+` : formatNumber(count)}
      </Text>
    </View>
  );
}
