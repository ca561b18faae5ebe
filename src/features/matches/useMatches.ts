import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getMatches, type SwapMatch } from '@/api/matches';

import { matchKeys } from './queryKeys';

export function useMatches(listingId: string | undefined): UseQueryResult<SwapMatch[]> {
  return useQuery({
    queryKey: matchKeys.list(listingId),
    queryFn: () => getMatches(listingId),
    // Matches change whenever a neighbour publishes or reserves a listing.
    staleTime: 0,
  });
}
