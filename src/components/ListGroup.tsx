import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card whose children are rows, with a hairline between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-1.5">
      {title ? (
        <Text
          role="heading"
          variant="secondary"
          weight="bold"
          color="foreground-muted"
          className="px-1"
        >
          {title}
        </Text>
      ) : null}
      <Card className="overflow-hidden">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : undefined}>{row}</View>
        ))}
      </Card>
    </View>
  );
}
