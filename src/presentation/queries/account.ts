import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useAccountQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => api.request('get', '/account', {}),
    meta: { persistence: 'always' },
  });
}

/** Caches the account that `mutationFn` returns. The submitting form shows any failure. */
function useAccountMutation<Input>(
  mutationFn: (body: Input) => Promise<Schema<'Account'>>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: account => queryClient.setQueryData(queryKeys.account, account),
    // A refusal can mean that the cached account is outdated.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
    meta: { isErrorHandled: true },
  });
}

export function useVerifyEmailMutation() {
  const api = useApi();
  return useAccountMutation((body: Schema<'VerificationInput'>) =>
    api.request('post', '/account/verification', { body }),
  );
}

export function useCorrectEmailMutation() {
  const api = useApi();
  return useAccountMutation((body: Schema<'EmailInput'>) =>
    api.request('put', '/account/email', { body }),
  );
}

export function useSetPasswordMutation() {
  const api = useApi();
  return useAccountMutation((body: Schema<'PasswordInput'>) =>
    api.request('put', '/account/password', { body }),
  );
}

export function useSendVerificationCodeMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.request('post', '/account/verification-codes', {}),
  });
}

export function useDeletionPreviewQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.account, 'deletionPreview'],
    queryFn: () => api.request('get', '/account/deletion-preview', {}),
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

export function useDeleteAccountMutation(onDeleted: () => Promise<void>) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.request('post', '/account/deletion', {}),
    onSuccess: onDeleted,
  });
}
