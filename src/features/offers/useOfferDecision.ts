import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { decideOffer, type Offer, type OfferDecision } from '@/api/offers';
import { showToast } from '@/components/toastStore';
import { playHaptic } from '@/lib/haptics';

import { applyOfferUpdate } from './cacheUpdates';
import { offerKeys } from './queryKeys';

/** Not optimistic: a competing offer can win, and a member must not act on a false "Accepted". */
export function useOfferDecision(offerId: string): UseMutationResult<Offer, Error, OfferDecision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision) => decideOffer(offerId, decision),
    onSuccess: (offer) => {
      playHaptic(offer.status === 'accepted' ? 'success' : 'selection');
      applyOfferUpdate(queryClient, offer);
    },
    onError: (error) => {
      showToast(getErrorMessage(error), 'error');
      void queryClient.invalidateQueries({ queryKey: offerKeys.all });
    },
  });
}
