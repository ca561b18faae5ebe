import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { openConversation } from '@/api/conversations';
import { hasErrorCode } from '@/api/errors';
import { counterOffer, makeOffer, type Offer } from '@/api/offers';
import { listingKeys } from '@/features/listings/queryKeys';

import { applyOfferUpdate } from '../cacheUpdates';
import type { OfferContext } from './offerContext';
import type { OfferFormOutput } from './offerFormSchema';

export function useSendOffer(
  listingId: string,
  { conversation, counteredOffer }: OfferContext,
): UseMutationResult<Offer, Error, OfferFormOutput> {
  const queryClient = useQueryClient();
  const clientIdsByTerms = useRef(new Map<string, string>());

  // A retry keeps its `clientId`. Changed terms get a new one, or the server would return the
  // offer that an unanswered request created.
  const getClientId = (terms: OfferFormOutput): string => {
    const key = JSON.stringify(terms);
    const clientId = clientIdsByTerms.current.get(key) ?? randomUUID();
    clientIdsByTerms.current.set(key, clientId);
    return clientId;
  };

  return useMutation({
    mutationFn: async (formOutput) => {
      const terms = { ...formOutput, clientId: getClientId(formOutput) };
      if (counteredOffer) return counterOffer(counteredOffer.id, terms);
      const { id } = conversation ?? (await openConversation(listingId));
      return makeOffer(id, terms);
    },
    onSuccess: (offer) => applyOfferUpdate(queryClient, offer),
    onError: (error) => {
      if (!hasErrorCode(error, 'offer_listing_changed')) return;
      void queryClient.invalidateQueries({ queryKey: listingKeys.detail(listingId) });
    },
  });
}
