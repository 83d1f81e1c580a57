import { create } from 'zustand';
import { subscribeToSignOut } from './sessionStore';

/** Holds the notice that a magic link revoked the password until the account has loaded. */
export const useRevokedPasswordStore = create(() => ({
  isNoticePending: false,
}));

subscribeToSignOut(() =>
  useRevokedPasswordStore.setState({ isNoticePending: false }),
);
