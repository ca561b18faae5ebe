/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- The option helpers infer the types that tag each query key. */
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  getConversation,
  getConversations,
  getUnreadTotal,
  type Message,
  MESSAGE_PAGE_SIZE,
} from '@/api/conversations';

import { fetchCurrentMessages } from './messageHistory';
import { chatKeys } from './queryKeys';

// Every chat query has `staleTime: 0`: a socket event makes the cache look fresh, even when earlier
// events were missed.

export const conversationListQuery = infiniteQueryOptions({
  queryKey: chatKeys.list,
  queryFn: ({ pageParam }) => getConversations(pageParam ?? undefined),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  staleTime: 0,
});

export const unreadTotalQuery = queryOptions({
  queryKey: chatKeys.unreadTotal,
  queryFn: getUnreadTotal,
  staleTime: 0,
});

export function createConversationQuery(conversationId: string) {
  return queryOptions({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: () => getConversation(conversationId),
    staleTime: 0,
  });
}

/** The loaded messages of a conversation, oldest first. A refetch adds to them. */
export function createMessagesQuery(conversationId: string) {
  return queryOptions({
    queryKey: chatKeys.messages(conversationId),
    queryFn: ({ client, queryKey }) =>
      fetchCurrentMessages(conversationId, () => client.getQueryData<Message[]>(queryKey) ?? []),
    staleTime: 0,
    meta: { maxPersistedItemCount: MESSAGE_PAGE_SIZE },
  });
}
