import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { type Conversation, openConversation } from '@/api/conversations';
import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/toastStore';
import { getAccount } from '@/features/session/sessionStore';

import { getListedConversations } from './chatCache';
import { chatKeys } from './queryKeys';

/** `mutate(listingId)` opens the member's conversation about a listing, or shows why it cannot. */
export function useOpenConversation(): UseMutationResult<Conversation, Error, string> {
  const queryClient = useQueryClient();
  const router = useRouter();

  // A conversation that is already listed opens without a request, so it also opens offline.
  const findConversation = (listingId: string): Conversation | undefined =>
    getListedConversations(queryClient).find(
      ({ listing, buyerId }) => listing.id === listingId && buyerId === getAccount()?.id,
    );

  return useMutation({
    mutationFn: async (listingId) => findConversation(listingId) ?? openConversation(listingId),
    onSuccess: (conversation) => {
      queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation);
      void queryClient.invalidateQueries({ queryKey: chatKeys.list, refetchType: 'all' });
      router.navigate(`/conversations/${conversation.id}`);
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
