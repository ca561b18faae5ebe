import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersistence';
import { usePreferencesStore } from '@/features/preferences/preferencesStore';

import { AppProviders } from './AppProviders';
import { NavigationTheme } from './NavigationTheme';
import { RootStack } from './RootStack';
import { useLaunch } from './useLaunch';

export function RootLayout(): ReactElement | null {
  const launch = useLaunch();
  const theme = usePreferencesStore((state) => state.theme);
  // The splash screen covers the app until RootStack hides it.
  if (!launch) return null;

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AppProviders theme={theme}>
        <NavigationTheme>
          <RootStack returnPathname={launch.returnPathname} />
        </NavigationTheme>
      </AppProviders>
    </PersistQueryClientProvider>
  );
}
