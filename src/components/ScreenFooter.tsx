import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const FOOTER_PADDING = 12;

/** The bar that holds a screen's main action above the bottom safe area. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-border bg-surface px-4"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }}
      {...props}
    />
  );
}
