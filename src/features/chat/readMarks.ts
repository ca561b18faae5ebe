import type { QueryClient } from '@tanstack/react-query';

import { emitClientEventWithAck } from '@/api/socket';
import { createMemberStore } from '@/features/session/createMemberStore';

import { findListedConversation, setUnreadTotal, updateConversation } from './chatCache';
import { unreadTotalQuery } from './queries';

interface ReadMarkState {
  /** The read sequence number that the server has not acknowledged, by conversation ID. */
  pendingMarks: Record<string, number>;
}

const useReadMarkStore = createMemberStore<ReadMarkState>(
  { pendingMarks: {} },
  { name: 'readMarks', version: 1 },
);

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
  sendReadMark(conversationId, sequenceNumber);
}

export function sendPendingReadMarks(): void {
  const { pendingMarks } = useReadMarkStore.getState();
  for (const [conversationId, sequenceNumber] of Object.entries(pendingMarks)) {
    sendReadMark(conversationId, sequenceNumber);
  }
}

/** The mark stays pending until it is acknowledged, because a dead socket can look connected. */
function sendReadMark(conversationId: string, sequenceNumber: number): void {
  emitClientEventWithAck('message:read', { conversationId, sequenceNumber }, () => {
    const { [conversationId]: pendingMark, ...otherMarks } =
      useReadMarkStore.getState().pendingMarks;
    if (pendingMark === sequenceNumber) useReadMarkStore.setState({ pendingMarks: otherMarks });
  });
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
