import { skipToken, useQuery } from '@tanstack/react-query';

import { getOffer } from '@/api/offers';
import { useAccount } from '@/features/session/useAccount';

import { formatOfferSummary } from './offerText';
import { offerKeys } from './queryKeys';

/** Returns the offer in one line, or undefined without an `offerId` and until it has loaded. */
export function useOfferSummary(offerId: string | null | undefined): string | undefined {
  const viewerId = useAccount().id;
  const { data: offer } = useQuery({
    queryKey: offerKeys.detail(offerId ?? ''),
    queryFn: offerId ? () => getOffer(offerId) : skipToken,
  });
  return offer && formatOfferSummary(offer, viewerId);
}
