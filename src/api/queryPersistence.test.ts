import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { persistOptions } from './queryPersistence';

const queryKey = ['example'];
let queryClient: QueryClient;

function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Returns the client of the next launch. */
async function restartApp(): Promise<QueryClient> {
  const save = persistQueryClientSave({ queryClient, ...persistOptions });
  await jest.runAllTimersAsync();
  await save;

  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });
  return restoredClient;
}

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  queryClient = createQueryClient();
});

it('restores only the first page of an infinite list', async () => {
  queryClient.setQueryData(queryKey, { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  const restoredClient = await restartApp();

  expect(restoredClient.getQueryData(queryKey)).toEqual({ pages: ['first'], pageParams: [null] });
});

it('restores only the last maxPersistedItemCount items of an array', async () => {
  const meta = { maxPersistedItemCount: 2 };
  await queryClient.prefetchQuery({ queryKey, queryFn: () => [1, 2, 3], meta });

  expect((await restartApp()).getQueryData(queryKey)).toEqual([2, 3]);
});

it('restores the data of a query whose last refetch failed', async () => {
  queryClient.setQueryData(queryKey, 'cached');
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('503')) });

  const restoredClient = await restartApp();

  expect(restoredClient.getQueryState(queryKey)).toMatchObject({ data: 'cached', error: null });
});

it('omits a query with persist set to false', async () => {
  await queryClient.prefetchQuery({ queryKey, queryFn: () => 'private', meta: { persist: false } });

  expect((await restartApp()).getQueryData(queryKey)).toBeUndefined();
});

it('drops the least recently updated queries that Android could not read back', async () => {
  const data = 'ع'.repeat(400_000);
  for (const updatedAt of [1, 3, 2]) queryClient.setQueryData([updatedAt], data, { updatedAt });

  const restoredQueries = (await restartApp()).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});
