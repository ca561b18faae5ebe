import { useEffect } from 'react';

import { revokeSession } from '@/api/client';
import { useIsAppInForeground } from '@/api/deviceState';
import { ApiError } from '@/api/errors';
import { getTokenToRevoke, setTokenToRevoke } from '@/api/tokens';
import { useIsOnline } from '@/lib/useIsOnline';

/** Ends the last signed-out session on the server. Its token is kept until the server answers. */
export async function revokeSignedOutSession(): Promise<void> {
  const refreshToken = await getTokenToRevoke();
  if (refreshToken === null) return;

  try {
    await revokeSession(refreshToken);
  } catch (error) {
    // A 401 means that the session has already ended.
    if (!(error instanceof ApiError && error.status === 401 && !error.isTransient)) return;
  }
  // Another sign-out may have replaced the token during the request.
  if ((await getTokenToRevoke()) === refreshToken) await setTokenToRevoke(null);
}

/** Repeats a failed revocation at launch, on reconnection and on return to the foreground. */
export function useSessionRevocation(): void {
  const isOnline = useIsOnline();
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (isOnline && isInForeground) void revokeSignedOutSession();
  }, [isOnline, isInForeground]);
}
