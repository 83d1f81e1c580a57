import { create } from 'zustand';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
}));

/** Calls `listener` at each sign-out and at a signed-out launch. Returns the unsubscribe function. */
export function subscribeToSignOut(listener: () => void): () => void {
  return useSessionStore.subscribe(({ status }) => {
    if (status === 'signedOut') {
      listener();
    }
  });
}
