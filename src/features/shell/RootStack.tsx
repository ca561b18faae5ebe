import { useIsRestoring } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useSessionRevocation } from '@/features/session/sessionRevocation';

import type { Launch } from './launchApp';
import { useHomePathname } from './useHomePathname';
import { useLocaleSync } from './useLocaleSync';
import { useSheetDismissal } from './useSheetDismissal';

/** Holds the route guards. A route that is not allowed opens the first one here that is. */
export function RootStack({ returnPathname }: Launch): ReactElement {
  const homePathname = useHomePathname();
  const isSignedIn = homePathname !== '/welcome';
  const hasLocation = homePathname === '/';
  const isRestoringCache = useIsRestoring();
  useLocaleSync();
  useSessionRevocation();
  useSheetDismissal();

  useEffect(() => {
    if (returnPathname) router.navigate(returnPathname);
  }, [returnPathname]);

  useEffect(() => {
    if (!isRestoringCache) hideSplashScreen();
  }, [isRestoringCache]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasLocation}>
        <Stack.Screen name="(member)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="set-location" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(guest)" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
