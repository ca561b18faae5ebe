import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';
import { FOOTER_PADDING, ScreenFooter } from './ScreenFooter';

/** The room below the focused field for its hint or error. */
const FIELD_CLEARANCE = 40;

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children, ...props }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the safe area, so the footer's padding for it slides behind.
  const safeAreaPadding = Math.max(insets.bottom - FOOTER_PADDING, 0);

  return (
    <Screen {...props}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-3.5 px-4 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: safeAreaPadding }}>
          <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
