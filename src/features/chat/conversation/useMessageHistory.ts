import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Conversation, Message } from '@/api/conversations';

import { addMessages } from '../chatCache';
import { fetchOlderMessages, hasOlderMessages } from '../messageHistory';
import { createMessagesQuery } from '../queries';

export interface MessageHistory {
  /** Oldest first. Until the history has loaded, this is the conversation's last message alone. */
  messages: Message[];
  isLoaded: boolean;
  /** Whether messages older than `messages` are being fetched. */
  isLoading: boolean;
  error: Error | null;
  loadOlder: () => void;
  retry: () => void;
}

export function useMessageHistory({ id, lastMessage }: Conversation): MessageHistory {
  const queryClient = useQueryClient();
  const query = useQuery(createMessagesQuery(id));
  const olderPage = useMutation({
    mutationFn: (sequenceNumber: number) => fetchOlderMessages(id, sequenceNumber),
    networkMode: 'online',
  });

  const messages = useMemo(
    () => query.data ?? (lastMessage ? [lastMessage] : []),
    [query.data, lastMessage],
  );

  const loadOlder = (): void => {
    const [oldestMessage] = query.data ?? [];
    if (!oldestMessage || !hasOlderMessages(messages) || olderPage.isPending) return;
    olderPage.mutate(oldestMessage.sequenceNumber, {
      onSuccess: (page) => addMessages(queryClient, id, page),
    });
  };

  return {
    messages,
    isLoaded: query.data !== undefined,
    isLoading:
      (query.isLoading && hasOlderMessages(messages)) ||
      (olderPage.isPending && !olderPage.isPaused),
    error: query.error ?? olderPage.error,
    loadOlder,
    retry: query.error ? () => void query.refetch() : loadOlder,
  };
}
