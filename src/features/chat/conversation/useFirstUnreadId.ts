import { useState } from 'react';

import type { Conversation, Message } from '@/api/conversations';

import { getLastContiguousSequenceNumber } from '../messageHistory';

/**
 * Returns the ID of the oldest message that was unread when the conversation was opened, unless
 * the conversation starts with it.
 */
export function useFirstUnreadId(
  conversation: Conversation,
  messages: Message[],
): string | undefined {
  const [{ lastMessage, otherMember, unreadCount }] = useState(conversation);
  if (!lastMessage || unreadCount === 0) return undefined;
  // A cached history that has not caught up yet ends before the unread messages.
  if (getLastContiguousSequenceNumber(messages) < lastMessage.sequenceNumber) return undefined;

  const receivedMessages = messages.filter(
    ({ senderId, sequenceNumber }) =>
      senderId === otherMember.id && sequenceNumber <= lastMessage.sequenceNumber,
  );
  const firstUnread = receivedMessages.at(-unreadCount);
  return firstUnread?.sequenceNumber === 1 ? undefined : firstUnread?.id;
}
