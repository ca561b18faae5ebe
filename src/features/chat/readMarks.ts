import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { emitClientEvent, isSocketConnected } from '@/api/socket';
import { getMemberStorageKey, onMemberDataReset } from '@/features/session/memberData';

import { findListedConversation, setUnreadTotal, updateConversation } from './chatCache';
import { unreadTotalQuery } from './queries';

interface ReadMarkState {
  /** The sequence number that was read while disconnected, by conversation ID. */
  pendingMarks: Record<string, number>;
}

const useReadMarkStore = create<ReadMarkState>()(
  persist((): ReadMarkState => ({ pendingMarks: {} }), {
    name: getMemberStorageKey('readMarks'),
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onMemberDataReset(() => useReadMarkStore.setState({ pendingMarks: {} }));

/** Marks the messages up to `sequenceNumber` as read: at once on this device, then on the server. */
export function markConversationRead(
  queryClient: QueryClient,
  conversationId: string,
  sequenceNumber: number,
): void {
  clearUnreadCount(queryClient, conversationId, sequenceNumber);
  useReadMarkStore.setState(({ pendingMarks }) => ({
    pendingMarks: { ...pendingMarks, [conversationId]: sequenceNumber },
  }));
  sendPendingReadMarks();
}

export function sendPendingReadMarks(): void {
  if (!isSocketConnected()) return;

  const { pendingMarks } = useReadMarkStore.getState();
  for (const [conversationId, sequenceNumber] of Object.entries(pendingMarks)) {
    emitClientEvent('message:read', { conversationId, sequenceNumber });
  }
  useReadMarkStore.setState({ pendingMarks: {} });
}

function clearUnreadCount(
  queryClient: QueryClient,
  conversationId: string,
  sequenceNumber: number,
): void {
  const conversation = findListedConversation(queryClient, conversationId);
  if (!conversation?.unreadCount) return;
  if (sequenceNumber < (conversation.lastMessage?.sequenceNumber ?? 0)) return;

  const unreadTotal = queryClient.getQueryData(unreadTotalQuery.queryKey) ?? 0;
  updateConversation(queryClient, conversationId, () => ({ unreadCount: 0 }));
  setUnreadTotal(queryClient, Math.max(0, unreadTotal - conversation.unreadCount));
}
