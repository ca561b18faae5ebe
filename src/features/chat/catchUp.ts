import type { QueryClient } from '@tanstack/react-query';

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
    queryClient.prefetchInfiniteQuery(conversationListQuery),
    queryClient.invalidateQueries({ queryKey: chatKeys.all }, { cancelRefetch: false }),
  ]);

  const conversations = getListedConversations(queryClient);
  for (const { id, lastMessage, unreadCount } of conversations) {
    if (lastMessage && unreadCount > 0) {
      const { sequenceNumber } = lastMessage;
      emitClientEvent('message:delivered', { conversationId: id, sequenceNumber });
    }
  }

  const outdatedConversations = conversations
    .slice(0, PREFETCHED_CONVERSATION_COUNT)
    .filter(
      ({ id, lastMessage }) =>
        getLastContiguousSequenceNumber(getCachedMessages(queryClient, id)) <
        (lastMessage?.sequenceNumber ?? 0),
    );
  await Promise.all(
    outdatedConversations.map(({ id }) => queryClient.prefetchQuery(createMessagesQuery(id))),
  );
}
