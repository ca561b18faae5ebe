import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  answerDeal,
  type Deal,
  type DealAnswer,
  getConversationDeal,
  leaveReview,
  type NewReview,
} from '@/api/deals';
import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/components/toastStore';
import { chatKeys } from '@/features/chat/queryKeys';

import { applyDealUpdate } from './cacheUpdates';
import { dealKeys } from './queryKeys';

export function useConversationDeal(conversationId: string): UseQueryResult<Deal | null> {
  return useQuery({
    queryKey: dealKeys.conversation(conversationId),
    queryFn: () => getConversationDeal(conversationId),
    staleTime: 0,
  });
}

export function useAnswerDeal(dealId: string): UseMutationResult<Deal, Error, DealAnswer> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer) => answerDeal(dealId, answer),
    onSuccess: (deal) => applyDealUpdate(queryClient, deal),
    onError: (error) => {
      showToast(getErrorMessage(error), 'error');
      void queryClient.invalidateQueries({ queryKey: dealKeys.all });
    },
  });
}

export function useLeaveReview(dealId: string): UseMutationResult<Deal, Error, NewReview> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (review) => leaveReview(dealId, review),
    onSuccess: (deal) => {
      applyDealUpdate(queryClient, deal);
      // The header of the conversation shows the other member's rating.
      void queryClient.invalidateQueries({ queryKey: chatKeys.conversation(deal.conversationId) });
    },
  });
}
