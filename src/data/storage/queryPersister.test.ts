import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { ApiError, ConnectionError } from '../api/ApiError';
import { serializeBoundedCache } from './queryPersister';

const LARGE_TEXT = 'x'.repeat(400_000);

function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function persistAndRestore(queryClient: QueryClient): QueryClient {
  const serialized = serializeBoundedCache({
    timestamp: 0,
    buster: '',
    clientState: dehydrate(queryClient, { shouldDehydrateQuery: () => true }),
  });
  const restoredClient = createQueryClient();
  hydrate(restoredClient, JSON.parse(serialized).clientState);
  return restoredClient;
}

function listQueryKeys(queryClient: QueryClient): unknown[] {
  return queryClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
}

async function createClientWithFailedRefetch(error: Error) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['request'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['request'],
    queryFn: () => Promise.reject(error),
  });
  return queryClient;
}

it('drops the oldest query that exceeds the size limit', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['small'], 'x', { updatedAt: 1 });
  queryClient.setQueryData(['older'], LARGE_TEXT, { updatedAt: 2 });
  queryClient.setQueryData(['newer'], LARGE_TEXT, { updatedAt: 3 });

  const actual = listQueryKeys(persistAndRestore(queryClient));

  expect(actual).toEqual(['newer', 'small']);
});

it('keeps a query that is always persisted before a newer one', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['profile'], {
    meta: { persistence: 'always' },
  });
  queryClient.setQueryData(['profile'], LARGE_TEXT, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], LARGE_TEXT, { updatedAt: 2 });

  expect(listQueryKeys(persistAndRestore(queryClient))).toEqual(['profile']);
});

it('keeps the first two pages of a list', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['list'], {
    pages: ['first', 'second', 'third'],
    pageParams: [0, 1, 2],
  });

  expect(persistAndRestore(queryClient).getQueryData(['list'])).toEqual({
    pages: ['first', 'second'],
    pageParams: [0, 1],
  });
});

it('keeps the data of a failed refetch without its error', async () => {
  const queryClient = await createClientWithFailedRefetch(
    new ConnectionError(),
  );

  expect(
    persistAndRestore(queryClient).getQueryState(['request']),
  ).toMatchObject({ data: 'cached', status: 'success', error: null });
});

it('omits a resource that the server has deleted', async () => {
  const queryClient = await createClientWithFailedRefetch(
    new ApiError({
      type: 'about:blank',
      title: 'Not Found',
      status: 404,
      code: 'not_found',
      detail: 'Deleted',
    }),
  );

  expect(listQueryKeys(persistAndRestore(queryClient))).toEqual([]);
});
