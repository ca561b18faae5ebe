import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A collected query would also leave the persisted cache, which has its own size limit.
      gcTime: Infinity,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && error instanceof ApiError && error.isTransient,
    },
    // An offline mutation fails at once with `network_error` instead of waiting invisibly.
    mutations: { networkMode: 'always' },
  },
});
