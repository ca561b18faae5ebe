import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Conversation, Message } from '@/api/conversations';
import { useAccount } from '@/features/session/useAccount';

import { removeOutboxMessage, useOutboxStore } from '../outbox/outboxStore';
import { buildTimeline, type TimelineItem } from '../timeline';

export function useTimeline(conversation: Conversation, messages: Message[]): TimelineItem[] {
  const viewerId = useAccount().id;
  const outboxMessages = useOutboxStore(
    useShallow((state) =>
      state.messages.filter(({ conversationId }) => conversationId === conversation.id),
    ),
  );

  // A message fails although the server stored it when every acknowledgement is lost.
  useEffect(() => {
    for (const { clientId, status } of outboxMessages) {
      const isStored = messages.some(
        (message) => message.clientId === clientId && message.senderId === viewerId,
      );
      if (isStored && status === 'failed') removeOutboxMessage(clientId);
    }
  }, [messages, outboxMessages, viewerId]);

  return useMemo(
    () => buildTimeline({ messages, outboxMessages, receipts: conversation, viewerId }),
    [conversation, messages, outboxMessages, viewerId],
  );
}
