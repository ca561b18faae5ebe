import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Message } from '@/api/conversations';
import { useIsAppInForeground } from '@/api/deviceState';

import { activateConversation } from '../activeConversation';
import { getLastContiguousSequenceNumber } from '../messageHistory';
import { markConversationRead } from '../readMarks';

/** Marks `messages` as read while the member can see them: screen focused, app in the foreground. */
export function useReadReceipts(conversationId: string, messages: Message[]): void {
  const queryClient = useQueryClient();
  const isInForeground = useIsAppInForeground();
  const sequenceNumber = getLastContiguousSequenceNumber(messages);

  useFocusEffect(useCallback(() => activateConversation(conversationId), [conversationId]));

  useFocusEffect(
    useCallback(() => {
      if (isInForeground && sequenceNumber > 0) {
        markConversationRead(queryClient, conversationId, sequenceNumber);
      }
    }, [conversationId, isInForeground, queryClient, sequenceNumber]),
  );
}
