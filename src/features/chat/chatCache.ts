import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Conversation, Message } from '@/api/conversations';

import { findGapStart, mergeMessages } from './messageHistory';
import {
  conversationListQuery,
  createConversationQuery,
  createMessagesQuery,
  unreadTotalQuery,
} from './queries';
import { chatKeys } from './queryKeys';

/** Returns the conversations of the loaded Chats pages. */
export function getListedConversations(queryClient: QueryClient): Conversation[] {
  const data = queryClient.getQueryData(conversationListQuery.queryKey);
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function findListedConversation(
  queryClient: QueryClient,
  conversationId: string,
): Conversation | undefined {
  return getListedConversations(queryClient).find(({ id }) => id === conversationId);
}

export function getCachedMessages(queryClient: QueryClient, conversationId: string): Message[] {
  return queryClient.getQueryData<Message[]>(chatKeys.messages(conversationId)) ?? [];
}

/** Adds `messages` to the history, and fetches the rest when it is unloaded or has a gap. */
export function addMessages(
  queryClient: QueryClient,
  conversationId: string,
  messages: Message[],
): void {
  const query = createMessagesQuery(conversationId);
  const cachedMessages = queryClient.getQueryData(query.queryKey);
  const mergedMessages = mergeMessages(cachedMessages ?? [], messages);

  if (!cachedMessages || findGapStart(mergedMessages) !== undefined) {
    void queryClient.prefetchQuery(query);
  }
  queryClient.setQueryData(query.queryKey, mergedMessages);
}

/** Changes a conversation in both places that cache it: its own query and the Chats list. */
export function updateConversation(
  queryClient: QueryClient,
  conversationId: string,
  getChanges: (conversation: Conversation) => Partial<Conversation>,
): void {
  const applyChanges = (conversation: Conversation): Conversation =>
    conversation.id === conversationId
      ? { ...conversation, ...getChanges(conversation) }
      : conversation;

  const query = createConversationQuery(conversationId);
  queryClient.setQueryData(
    query.queryKey,
    (conversation) => conversation && applyChanges(conversation),
  );
  refetchIfFetching(queryClient, query);
  updateListPages(queryClient, (items) => items.map(applyChanges));
  if (queryClient.isFetching({ queryKey: chatKeys.list }) > 0) refetchConversationList(queryClient);
}

/** Moves a conversation to the top of the Chats list, or refetches a list that lacks it. */
export function moveConversationToTop(queryClient: QueryClient, conversationId: string): void {
  const conversation = findListedConversation(queryClient, conversationId);
  if (!conversation) return refetchConversationList(queryClient);

  updateListPages(queryClient, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== conversationId);
    return pageIndex === 0 ? [conversation, ...otherItems] : otherItems;
  });
}

export function setUnreadTotal(queryClient: QueryClient, unreadTotal: number): void {
  queryClient.setQueryData(chatKeys.unreadTotal, unreadTotal);
  refetchIfFetching(queryClient, unreadTotalQuery);
}

function updateListPages(
  queryClient: QueryClient,
  getItems: (items: Conversation[], pageIndex: number) => Conversation[],
): void {
  queryClient.setQueryData(
    conversationListQuery.queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: getItems(page.items, index) })),
      },
  );
}

// Both functions prefetch, because invalidation skips a query with no data and no observer.

function refetchConversationList(queryClient: QueryClient): void {
  void queryClient.cancelQueries({ queryKey: chatKeys.list });
  void queryClient.prefetchInfiniteQuery(conversationListQuery);
}

/** A response that is in flight may predate a socket event, and would overwrite its update. */
export function refetchIfFetching<Data, Key extends QueryKey>(
  queryClient: QueryClient,
  query: FetchQueryOptions<Data, Error, Data, Key>,
): void {
  const queryKey: QueryKey = query.queryKey;
  if (queryClient.isFetching({ queryKey }) === 0) return;
  void queryClient.cancelQueries({ queryKey });
  void queryClient.prefetchQuery(query);
}
