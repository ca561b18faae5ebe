import { router, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useSessionStore } from '@/features/session/sessionStore';

export function GuestLayout(): ReactElement {
  const isExpired = useSessionStore((state) => state.isExpired);

  useEffect(() => {
    if (isExpired) router.navigate('/sign-in');
  }, [isExpired]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
