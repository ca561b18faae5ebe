import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startRealtime } from './realtime';

/** Runs the socket and the message outbox while a member is signed in. Call it once. */
export function useRealtime(): void {
  const queryClient = useQueryClient();

  useEffect(() => startRealtime(queryClient), [queryClient]);
}
