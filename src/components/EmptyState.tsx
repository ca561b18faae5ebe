import type { ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { Text } from './Text';

interface EmptyStateProps
  extends OrbitIllustrationProps, Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Centres itself in the available height, and scrolls when that is not enough. */
export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  refreshControl,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 pb-10 pt-4"
    >
      <OrbitIllustration {...illustrationProps} />
      <View className="w-full max-w-xs gap-1.5 pt-6">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="foreground-muted" align="center">
          {message}
        </Text>
      </View>
      <View className="w-full max-w-xs gap-2.5 pt-5">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        {children}
      </View>
    </ScrollView>
  );
}
