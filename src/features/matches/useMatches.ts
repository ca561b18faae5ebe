import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { getMatches, type SwapMatch } from '@/api/matches';

import { matchKeys } from './queryKeys';

export function useMatches(listingId: string | undefined): UseQueryResult<SwapMatch[]> {
  const query = useQuery({
    queryKey: matchKeys.list(listingId),
    queryFn: () => getMatches(listingId),
  });

  // Matches change whenever a neighbour publishes or reserves a listing.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return query;
}
