import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getReport, type Report } from '@/api/moderation';
import { flattenPages } from '@/features/listings/queries';

import { moderationKeys } from './queryKeys';

// Reports hold private messages, so these queries are not persisted. Several moderators share
// the queue, so it is never taken to be fresh.
const sharedOptions = { staleTime: 0, meta: { persist: false } };

export function useModerationList<Item>(
  queryKey: QueryKey,
  getPage: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...sharedOptions,
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export function useReport(reportId: string): UseQueryResult<Report> {
  return useQuery({
    ...sharedOptions,
    queryKey: moderationKeys.report(reportId),
    queryFn: () => getReport(reportId),
  });
}
