import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from './OfflineBar';
import { ScreenFooter } from './ScreenFooter';

export interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

/** The frame of a screen whose content scrolls itself, such as a list. */
export function Screen({ header, footer, offlineMessage, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <OfflineBar message={offlineMessage} />
      {header}
      <View className="flex-1">{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
