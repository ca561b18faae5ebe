import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { Text } from './Text';

/** Below this height, in unscaled points, the illustration would push the actions out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 620;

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
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-8 pb-10 pt-4"
    >
      {hasIllustration && (
        <View className="pb-6">
          <OrbitIllustration {...illustrationProps} />
        </View>
      )}
      <View className="w-full max-w-xs gap-1.5">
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
