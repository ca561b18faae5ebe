import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ListingSummary } from '@/api/listings';
import {
  getMemberListings,
  getMemberProfile,
  getMemberReviews,
  type MemberProfile,
  type Review,
} from '@/api/members';
import { flattenPages } from '@/features/listings/queries';

import { memberKeys } from './queryKeys';

// `staleTime: 0`: no socket event reports another member's changes.

export function useMemberProfile(memberId: string): UseQueryResult<MemberProfile> {
  return useQuery({
    queryKey: memberKeys.profile(memberId),
    queryFn: () => getMemberProfile(memberId),
    staleTime: 0,
  });
}

export function useMemberListings(memberId: string): UseInfiniteQueryResult<ListingSummary[]> {
  return useInfiniteQuery({
    queryKey: memberKeys.listings(memberId),
    queryFn: ({ pageParam }) => getMemberListings(memberId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
    staleTime: 0,
  });
}

export function useMemberReviews(memberId: string): UseInfiniteQueryResult<Review[]> {
  return useInfiniteQuery({
    queryKey: memberKeys.reviews(memberId),
    queryFn: ({ pageParam }) => getMemberReviews(memberId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: flattenPages,
    staleTime: 0,
  });
}
