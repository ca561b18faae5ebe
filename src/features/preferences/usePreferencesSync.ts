import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { savePreferences } from '@/api/account';
import { useIsAppInForeground } from '@/api/deviceState';
import { queryClient } from '@/api/queryClient';
import { profileKeys } from '@/features/profile/queryKeys';
import { getAccount, useSessionStore } from '@/features/session/sessionStore';
import { useIsOnline } from '@/lib/useIsOnline';

import {
  applyServerPreferences,
  confirmChanges,
  type Preferences,
  usePreferencesStore,
} from './preferencesStore';

/**
 * Keeps the device's preferences and the server's equal while a member is signed in.
 * A change that fails is sent again on reconnection, on return to the foreground and at launch.
 */
export function usePreferencesSync(): void {
  const serverPreferences = useSessionStore((state) => state.account?.preferences);
  const unsyncedChanges = usePreferencesStore((state) => state.unsyncedChanges);
  const isOnline = useIsOnline();
  const isInForeground = useIsAppInForeground();

  const { mutate: sendChanges } = useMutation({
    // One scope sends the requests in order, so that the last change wins.
    scope: { id: 'preferences' },
    mutationFn: (changes: Partial<Preferences>) => savePreferences(changes),
    onSuccess: (savedPreferences, sentChanges) => {
      if (savedPreferences.userId !== getAccount()?.id) return;
      applyServerPreferences(savedPreferences);
      confirmChanges(sentChanges);
      // The server translates a home label that the member has not edited.
      if (sentChanges.language) void queryClient.resetQueries({ queryKey: profileKeys.account });
    },
  });

  useEffect(() => {
    if (serverPreferences) applyServerPreferences(serverPreferences);
  }, [serverPreferences]);

  useEffect(() => {
    if (unsyncedChanges && isOnline && isInForeground) sendChanges(unsyncedChanges);
  }, [unsyncedChanges, isOnline, isInForeground, sendChanges]);
}
