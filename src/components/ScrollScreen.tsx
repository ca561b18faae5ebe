import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  ref?: Ref<ScrollView>;
}

export function ScrollScreen({ ref, children, ...props }: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...props}>
      <ScrollView
        ref={ref}
        contentContainerClassName="grow gap-3.5 px-4 pt-1"
        contentContainerStyle={{ paddingBottom: props.footer ? 16 : insets.bottom + 32 }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
