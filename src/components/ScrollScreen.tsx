import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';

export function ScrollScreen({ children, ...props }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...props}>
      <ScrollView
        contentContainerClassName="grow gap-3.5 px-4 pt-1"
        contentContainerStyle={{ paddingBottom: props.footer ? 16 : insets.bottom + 32 }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
