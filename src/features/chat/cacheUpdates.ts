import type { QueryClient } from '@tanstack/react-query';

import type { Message } from '@/api/conversations';
import { emitClientEvent, type ServerEvents } from '@/api/socket';
import { getAccount } from '@/features/session/sessionStore';

import {
  addMessages,
  getCachedMessages,
  moveConversationToTop,
  refetchIfFetching,
  setUnreadTotal,
  updateConversation,
} from './chatCache';
import { createMessagesQuery } from './queries';
import { chatKeys } from './queryKeys';
import { hideTypingIndicator } from './typingStore';

export function applyNewMessage(queryClient: QueryClient, message: Message): void {
  const { conversationId, sequenceNumber } = message;

  addMessages(queryClient, conversationId, [message]);
  updateConversation(queryClient, conversationId, ({ lastMessage }) =>
    sequenceNumber >= (lastMessage?.sequenceNumber ?? 0) ? { lastMessage: message } : {},
  );
  moveConversationToTop(queryClient, conversationId);

  if (message.senderId !== getAccount()?.id) {
    hideTypingIndicator(conversationId);
    emitClientEvent('message:delivered', { conversationId, sequenceNumber });
  }
}

export function applyMessageUpdate(queryClient: QueryClient, message: Message): void {
  const { id, conversationId } = message;

  if (getCachedMessages(queryClient, conversationId).some((cached) => cached.id === id)) {
    addMessages(queryClient, conversationId, [message]);
  } else {
    refetchIfFetching(queryClient, createMessagesQuery(conversationId));
  }
  updateConversation(queryClient, conversationId, ({ lastMessage }) =>
    lastMessage?.id === id ? { lastMessage: message } : {},
  );
}

export function applyReceiptUpdate(
  queryClient: QueryClient,
  receipt: ServerEvents['receipt:update'],
): void {
  updateConversation(queryClient, receipt.conversationId, (conversation) => ({
    deliveredSequenceNumber: Math.max(
      conversation.deliveredSequenceNumber,
      receipt.deliveredSequenceNumber,
    ),
    readSequenceNumber: Math.max(conversation.readSequenceNumber, receipt.readSequenceNumber),
  }));
}

export function applyUnreadUpdate(
  queryClient: QueryClient,
  { conversationId, unreadCount, totalUnreadCount }: ServerEvents['unread:update'],
): void {
  updateConversation(queryClient, conversationId, () => ({ unreadCount }));
  setUnreadTotal(queryClient, totalUnreadCount);
}

export function applyConversationListingUpdate(
  queryClient: QueryClient,
  { conversationId, listing }: ServerEvents['listing:update'],
): void {
  updateConversation(queryClient, conversationId, () => ({ listing }));
  if (listing.status === 'archived') refreshOtherMembers(queryClient);
}

export function applyMessageError(
  queryClient: QueryClient,
  { code }: ServerEvents['message:error'],
): void {
  if (code === 'member_unavailable') refreshOtherMembers(queryClient);
}

/** No event announces an account deletion, but an archived listing or a refusal can follow one. */
function refreshOtherMembers(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: chatKeys.conversations });
  void queryClient.invalidateQueries({ queryKey: chatKeys.list });
}
