import type { QueryClient } from '@tanstack/react-query';

import type { Deal } from '@/api/deals';
import { memberKeys } from '@/features/members/queryKeys';
import { profileKeys } from '@/features/profile/queryKeys';

import { dealKeys } from './queryKeys';

/** Stores a deal from a response or the `deal:update` event, and refreshes both members' ratings. */
export function applyDealUpdate(queryClient: QueryClient, deal: Deal): void {
  const queryKey = dealKeys.conversation(deal.conversationId);
  // A request in flight may have been answered before this change.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, deal);
  void queryClient.invalidateQueries({ queryKey: memberKeys.all });
  void queryClient.invalidateQueries({ queryKey: profileKeys.account });
}
