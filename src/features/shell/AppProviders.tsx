import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ToastHost';
import { type ThemePreference, ThemeProvider } from '@/lib/theme';

interface AppProvidersProps {
  theme: ThemePreference;
  children: ReactNode;
}

/** What every screen's components need around them: theme, gestures, keyboard, sheets, toasts. */
export function AppProviders({ theme, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider preference={theme}>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
