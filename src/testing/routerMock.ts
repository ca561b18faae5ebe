/**
 * Replaces expo-router, so that a screen renders without a navigator. A test asserts on
 * `router.push` and sets parameters with `jest.mocked(useLocalSearchParams).mockReturnValue(…)`.
 */
import type * as React from 'react';

jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual<typeof React>('react');
  const router = {
    back: jest.fn(),
    canGoBack: jest.fn(() => true),
    dismissTo: jest.fn(),
    navigate: jest.fn(),
    push: jest.fn(),
    replace: jest.fn(),
    setParams: jest.fn(),
  };
  return {
    router,
    useFocusEffect: (effect: React.EffectCallback) => useEffect(effect, [effect]),
    useIsFocused: jest.fn(() => true),
    useLocalSearchParams: jest.fn(() => ({})),
    useNavigation: jest.fn(() => ({ dispatch: jest.fn() })),
    usePathname: jest.fn(() => '/'),
    useRouter: () => router,
    useScrollToTop: jest.fn(),
  };
});
