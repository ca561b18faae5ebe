import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...props }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      trailing={
        <View
          className={clsx(
            'h-[22px] w-[22px] rounded-full',
            isSelected ? 'border-[7px] border-primary-text' : 'border-[1.5px] border-border-strong',
          )}
        />
      }
      {...props}
    />
  );
}
