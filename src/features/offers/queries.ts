import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getLatestOffer, getOffer, type Offer } from '@/api/offers';

import { offerKeys } from './queryKeys';

// `staleTime: 0`: a socket event makes the cache look fresh, even when a later one was missed.

export function useOffer(offerId: string): UseQueryResult<Offer> {
  return useQuery({
    queryKey: offerKeys.detail(offerId),
    queryFn: () => getOffer(offerId),
    staleTime: 0,
  });
}

export function useLatestOffer(conversationId: string): UseQueryResult<Offer | null> {
  return useQuery({
    queryKey: offerKeys.latest(conversationId),
    queryFn: () => getLatestOffer(conversationId),
    staleTime: 0,
  });
}
