import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startMessageOutbox } from '@/features/chat/outbox/messageOutbox';
import { useSessionStore } from '@/features/session/sessionStore';
import { useServices } from '@/services/ServicesContext';

import { startRealtime } from './realtime';

/** Runs the socket and the message outbox while a member is signed in. Call it once. */
export function useRealtime(): void {
  const queryClient = useQueryClient();
  const { photoStore } = useServices();
  const memberId = useSessionStore((state) => state.account?.id);

  useEffect(() => {
    if (!memberId) return;

    const stopRealtime = startRealtime(queryClient);
    const stopOutbox = startMessageOutbox({ queryClient, photoStore, senderId: memberId });
    return () => {
      stopOutbox();
      stopRealtime();
    };
  }, [memberId, photoStore, queryClient]);
}
