import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** Draws one item of a virtualized list, so that together the items look like a `ListGroup`. */
export function GroupedItem({ index, itemCount, children }: GroupedItemProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        index === 0 && 'rounded-t-card border-t',
        index === itemCount - 1 && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
