import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

type DehydratedQuery = DehydratedState['queries'][number];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of the persisted cache. */
      persist?: boolean;
      /** Persists only this many items from the end of the query's array. */
      maxPersistedItemCount?: number;
    };
  }
}

/** Increase this when a cached response changes shape, so that older caches are discarded. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read an AsyncStorage value above 2 MB, and an Arabic letter takes 2 bytes. */
const MAX_CACHE_LENGTH = 900_000;

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'basta.queryCache',
    serialize: serializeCache,
  }),
  buster: CACHE_VERSION,
  maxAge: MAX_CACHE_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  },
};

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH` characters. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(toStoredQuery);

  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** A restored query shows its last data, without the error of a later refetch, and is stale. */
function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: getStoredData(query),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function getStoredData({ state: { data }, meta }: DehydratedQuery): unknown {
  if (Array.isArray(data) && meta?.maxPersistedItemCount) {
    return data.slice(-meta.maxPersistedItemCount);
  }
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}
