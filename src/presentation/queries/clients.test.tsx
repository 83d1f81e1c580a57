import { useQueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { buildRequest } from '../../../test/factories/booking';
import { setUpTestApp } from '../../../test/TestApp';
import { AppProviders } from '../providers/AppProviders';
import { useDeleteClientMutation } from './clients';
import { queryKeys } from './queryKeys';

const app = setUpTestApp();

it('evicts the cached requests and threads of a deleted client only', async () => {
  app.server.stub('delete', '/clients/{id}', undefined);
  const dependencies = app.createDependencies();
  const { result } = renderHook(
    () => ({
      queryClient: useQueryClient(),
      deleteClient: useDeleteClientMutation('client-1'),
    }),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <AppProviders {...dependencies}>{children}</AppProviders>
      ),
    },
  );
  const { queryClient, deleteClient } = result.current;
  for (const request of [
    buildRequest(),
    buildRequest({ id: 'request-2', clientId: 'client-2' }),
  ]) {
    queryClient.setQueryData(queryKeys.request(request.id), request);
    queryClient.setQueryData(queryKeys.messages(request.id), {
      pages: [],
      pageParams: [],
    });
  }

  await deleteClient.mutateAsync();

  const cachedKeys = queryClient
    .getQueriesData({})
    .map(([queryKey]) => queryKey);
  expect(cachedKeys).toEqual([
    queryKeys.request('request-2'),
    queryKeys.messages('request-2'),
  ]);
});
