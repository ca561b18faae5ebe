import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { NotificationHost } from '@/features/notifications/NotificationHost';
import { usePreferencesSync } from '@/features/preferences/usePreferencesSync';
import { useAccountRefresh } from '@/features/profile/useAccountRefresh';
import { useRealtime } from '@/features/realtime/useRealtime';
import { useServices } from '@/services/ServicesContext';

/** Runs what a signed-in member needs on every screen. */
export function MemberLayout(): ReactElement {
  const { backgroundTask, crashReporter } = useServices();
  useRealtime();
  useAccountRefresh();
  usePreferencesSync();

  useEffect(() => {
    backgroundTask.schedule().catch(crashReporter.recordError);
  }, [backgroundTask, crashReporter]);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="listings/new" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="listings/[id]/edit" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <NotificationHost />
    </>
  );
}
