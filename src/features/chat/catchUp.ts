import type { QueryClient } from '@tanstack/react-query';

import type { Conversation, Message } from '@/api/conversations';
import { emitClientEvent } from '@/api/socket';

import { getCachedMessages, getListedConversations } from './chatCache';
import { getLastContiguousSequenceNumber } from './messageHistory';
import { conversationListQuery, createMessagesQuery } from './queries';
import { chatKeys } from './queryKeys';
import { sendPendingReadMarks } from './readMarks';

/** How many of the most recent conversations are kept readable offline without being opened. */
const PREFETCHED_CONVERSATION_COUNT = 10;

/** Fetches what the socket missed, and reports what was read and received in the meantime. */
export async function catchUpChat(queryClient: QueryClient): Promise<void> {
  sendPendingReadMarks();

  await queryClient.cancelQueries({ queryKey: chatKeys.all });
  await Promise.all([
    loadConversationList(queryClient),
    queryClient.invalidateQueries({ queryKey: chatKeys.all }, { cancelRefetch: false }),
  ]);

  const conversations = getListedConversations(queryClient);
  for (const { id, lastMessage, unreadCount } of conversations) {
    if (lastMessage && unreadCount > 0) {
      const { sequenceNumber } = lastMessage;
      emitClientEvent('message:delivered', { conversationId: id, sequenceNumber });
    }
  }

  const outdatedConversations = conversations.filter((conversation, index) => {
    const messages = getCachedMessages(queryClient, conversation.id);
    return (
      (index < PREFETCHED_CONVERSATION_COUNT && hasUncachedMessages(conversation, messages)) ||
      hasRemovedContent(conversation, messages)
    );
  });
  await Promise.all(
    outdatedConversations.map(({ id }) => queryClient.prefetchQuery(createMessagesQuery(id))),
  );
}

/** A socket event restarts a fetch of the list, so this also waits for each replacement. */
async function loadConversationList(queryClient: QueryClient): Promise<void> {
  do {
    await queryClient.prefetchInfiniteQuery(conversationListQuery);
  } while (queryClient.isFetching({ queryKey: chatKeys.list }) > 0);
}

function hasUncachedMessages({ lastMessage }: Conversation, cachedMessages: Message[]): boolean {
  return getLastContiguousSequenceNumber(cachedMessages) < (lastMessage?.sequenceNumber ?? 0);
}

/** Whether the cache holds a removed last message, or a photo or pin of a deleted member. */
function hasRemovedContent(
  { lastMessage, otherMember }: Conversation,
  cachedMessages: Message[],
): boolean {
  return cachedMessages.some(({ id, senderId, kind, isRemoved }) => {
    const isPersonal = senderId === otherMember.id && (kind === 'photo' || kind === 'location');
    const isRemovedOnServer =
      (otherMember.isDeleted && isPersonal) || (id === lastMessage?.id && lastMessage.isRemoved);
    return isRemovedOnServer && !isRemoved;
  });
}
