import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import { palettes, type ColorScheme, type Palette } from './palettes';

export type ThemePreference = ColorScheme | 'system';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  variables: Record<string, string>;
}

/** Converts "#0B5D58" to "11 93 88", the form that Tailwind's opacity modifier needs. */
function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = palettes[colorScheme];
  const entries = Object.entries(colors).map(([token, color]): [string, string] => [
    `--color-${token}`,
    toRgbChannels(color),
  ]);
  return { colorScheme, colors, variables: vars(Object.fromEntries(entries)) };
}

const themes = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  // The keyboard and system dialogs follow the native appearance.
  useEffect(() => {
    nativeColorScheme.set(preference);
  }, [preference]);

  return (
    <ThemedView colorScheme={colorScheme} className="flex-1 bg-background">
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemedView>
  );
}

interface ThemedViewProps extends Omit<ViewProps, 'style'> {
  colorScheme: ColorScheme;
}

/** Applies a palette by replacing CSS variables, so that a theme change remounts nothing. */
export function ThemedView({ colorScheme, ...props }: ThemedViewProps): ReactElement {
  const theme = themes[colorScheme];
  return (
    <ThemeContext value={theme}>
      <View style={theme.variables} {...props} />
    </ThemeContext>
  );
}

export function useTheme(): Pick<Theme, 'colorScheme' | 'colors'> {
  return useContext(ThemeContext);
}
