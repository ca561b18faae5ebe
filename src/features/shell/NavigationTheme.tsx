import { DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useTheme } from '@/lib/theme';

/** Colors the navigators and the root view, which show during transitions. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
