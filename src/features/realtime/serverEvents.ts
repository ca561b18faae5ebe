import type { QueryClient } from '@tanstack/react-query';

import { subscribeToServerEvent } from '@/api/socket';
import {
  applyConversationListingUpdate,
  applyMessageUpdate,
  applyNewMessage,
  applyReceiptUpdate,
  applyUnreadUpdate,
} from '@/features/chat/cacheUpdates';
import { catchUpChat } from '@/features/chat/catchUp';
import { showTypingIndicator } from '@/features/chat/typingStore';
import { applyListingUpdate } from '@/features/listings/cacheUpdates';

/** Routes each server event to the features whose data it changes. Returns the unsubscribers. */
export function subscribeToCacheEvents(queryClient: QueryClient): (() => void)[] {
  return [
    subscribeToServerEvent('message:new', (message) => applyNewMessage(queryClient, message)),
    subscribeToServerEvent('message:update', (message) => applyMessageUpdate(queryClient, message)),
    subscribeToServerEvent('receipt:update', (receipt) => applyReceiptUpdate(queryClient, receipt)),
    subscribeToServerEvent('unread:update', (update) => applyUnreadUpdate(queryClient, update)),
    subscribeToServerEvent('typing:update', (update) => showTypingIndicator(update.conversationId)),
    subscribeToServerEvent('listing:update', (update) => {
      applyConversationListingUpdate(queryClient, update);
      applyListingUpdate(queryClient, update.listing);
    }),
  ];
}

/** Refetches the data whose events may have been missed while the socket was down. */
export function catchUp(queryClient: QueryClient): void {
  void catchUpChat(queryClient);
}
