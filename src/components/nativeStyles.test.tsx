/** Runs NativeWind's phone runtime, which neither the other tests nor the browser preview use. */
import { render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { type ThemePreference, ThemeProvider } from '@/lib/theme';

import { Sheet } from './Sheet';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/global.css'],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } },
);

function SheetWithSurface({ theme }: { theme: ThemePreference }): ReactElement {
  return (
    <ThemeProvider preference={theme}>
      <Sheet isOpen onClose={jest.fn()}>
        <View testID="surface" className="bg-surface" />
      </Sheet>
    </ThemeProvider>
  );
}

beforeEach(() => {
  setupAllComponents();
  registerCSS(css);
});

test('a color class follows a change of theme', () => {
  render(<SheetWithSurface theme="light" />);

  screen.rerender(<SheetWithSurface theme="dark" />);

  expect(screen.getByTestId('surface')).toHaveStyle({ backgroundColor: 'rgba(20, 31, 30, 1)' });
});

test('no class in the source is dropped on a phone', () => {
  const { rules = {} } = cssToReactNativeRuntime(css);

  const droppedClassNames = Object.entries(rules)
    // Tailwind also takes words of comments and code, such as "grid", for classes.
    .filter(([className]) => className.includes('-'))
    .filter(([, rule]) => rule.warnings && !rule.n?.some(({ d }) => d?.length))
    .map(([className]) => className);

  expect(droppedClassNames).toEqual([]);
});

test('no class in the source needs a selector that a phone ignores', () => {
  expect(css.match(/\.(?:rtl\\:|ltr\\:|-?space-[xy]-|divide-[xy])\S*/g)).toBeNull();
});
