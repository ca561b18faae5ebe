import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Conversation, Message } from '@/api/conversations';
import { useAccount } from '@/features/session/useAccount';

import { useOutboxStore } from '../outbox/outboxStore';
import { buildTimeline, type TimelineItem } from '../timeline';

export function useTimeline(conversation: Conversation, messages: Message[]): TimelineItem[] {
  const viewerId = useAccount().id;
  const outboxMessages = useOutboxStore(
    useShallow((state) =>
      state.messages.filter(({ conversationId }) => conversationId === conversation.id),
    ),
  );

  return useMemo(
    () => buildTimeline({ messages, outboxMessages, receipts: conversation, viewerId }),
    [conversation, messages, outboxMessages, viewerId],
  );
}
