import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps): ReactElement {
  const cardClassName = clsx('rounded-card border border-border bg-surface', className);
  if (!onPress) return <View className={cardClassName} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
      {...props}
    />
  );
}
