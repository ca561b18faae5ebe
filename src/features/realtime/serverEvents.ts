import type { QueryClient } from '@tanstack/react-query';

import { subscribeToServerEvent } from '@/api/socket';
import {
  applyConversationListingUpdate,
  applyMessageError,
  applyMessageUpdate,
  applyNewMessage,
  applyReceiptUpdate,
  applyUnreadUpdate,
} from '@/features/chat/cacheUpdates';
import { catchUpChat } from '@/features/chat/catchUp';
import { showTypingIndicator } from '@/features/chat/typingStore';
import { applyListingUpdate } from '@/features/listings/cacheUpdates';
import { refreshNotifications } from '@/features/notifications/cacheUpdates';
import { applyOfferUpdate } from '@/features/offers/cacheUpdates';
import { offerKeys } from '@/features/offers/queryKeys';
import { applyDealUpdate } from '@/features/reviews/cacheUpdates';
import { dealKeys } from '@/features/reviews/queryKeys';

/** Routes each server event to the features whose data it changes. Returns the unsubscribers. */
export function subscribeToCacheEvents(queryClient: QueryClient): (() => void)[] {
  return [
    subscribeToServerEvent('message:new', (message) => applyNewMessage(queryClient, message)),
    subscribeToServerEvent('message:update', (message) => applyMessageUpdate(queryClient, message)),
    subscribeToServerEvent('message:error', (error) => applyMessageError(queryClient, error)),
    subscribeToServerEvent('receipt:update', (receipt) => applyReceiptUpdate(queryClient, receipt)),
    subscribeToServerEvent('unread:update', (update) => applyUnreadUpdate(queryClient, update)),
    subscribeToServerEvent('typing:update', (update) => showTypingIndicator(update.conversationId)),
    subscribeToServerEvent('notification:new', () => void refreshNotifications(queryClient)),
    subscribeToServerEvent('notification:read', () => void refreshNotifications(queryClient)),
    subscribeToServerEvent('listing:update', (update) => {
      applyConversationListingUpdate(queryClient, update);
      applyListingUpdate(queryClient, update.listing);
    }),
    subscribeToServerEvent('offer:update', (offer) => applyOfferUpdate(queryClient, offer)),
    subscribeToServerEvent('deal:update', (deal) => applyDealUpdate(queryClient, deal)),
  ];
}

/** Refetches the data whose events may have been missed while the socket was down. */
export function catchUp(queryClient: QueryClient): void {
  void catchUpChat(queryClient);
  void queryClient.invalidateQueries({ queryKey: offerKeys.all });
  void queryClient.invalidateQueries({ queryKey: dealKeys.all });
  void refreshNotifications(queryClient);
}
