import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { HttpTransport } from '../../data/api/HttpTransport';
import type { Schema } from '../../domain/schema';
import { useSessionActions } from '../hooks/useSession';
import { useApi, useBackend } from '../providers/dependencies';
import { useRevokedPasswordStore } from '../store/revokedPasswordStore';
import { queryKeys } from './queryKeys';

/** Signs in or up, and starts the session. The submitting form shows any failure. */
export function useCredentialsMutation(
  path: '/auth/sign-in' | '/auth/sign-up',
) {
  const api = useApi();
  const { startSession } = useSessionActions();
  return useMutation({
    mutationFn: ({ email, password }: Schema<'Credentials'>) =>
      api.request('post', path, { body: { email: email.trim(), password } }),
    onSuccess: startSession,
    meta: { isErrorHandled: true },
  });
}

export function useRequestMagicLinkMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.request('post', '/auth/magic-link', { body: { email } }),
  });
}

function fetchTokenOwner(
  transport: HttpTransport,
  accessToken: string,
): Promise<Schema<'Account'>> {
  return transport.sendRequest({
    url: '/account',
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

/**
 * Signs in with a link or its code. A current session keeps its cache and drafts only if the
 * link belongs to the same account. The caller shows any failure.
 */
export function useVerifyMagicLinkMutation() {
  const { api, transport } = useBackend();
  const queryClient = useQueryClient();
  const { startSession, renewSession, endSession } = useSessionActions();

  async function adoptTokens(tokens: Schema<'TokenPair'>): Promise<void> {
    const currentAccount = queryClient.getQueryData<Schema<'Account'>>(
      queryKeys.account,
    );
    if (currentAccount) {
      const owner = await fetchTokenOwner(transport, tokens.accessToken);
      if (owner.id === currentAccount.id) {
        queryClient.setQueryData(queryKeys.account, owner);
        return renewSession(tokens);
      }
    }
    await endSession();
    return startSession(tokens);
  }

  return useMutation({
    mutationFn: async (body: Schema<'MagicLinkProof'>) => {
      const { wasPasswordRevoked, ...tokens } = await api.request(
        'post',
        '/auth/magic-link/verify',
        { body },
      );
      await adoptTokens(tokens);
      useRevokedPasswordStore.setState({ isNoticePending: wasPasswordRevoked });
    },
    meta: { isErrorHandled: true },
  });
}
