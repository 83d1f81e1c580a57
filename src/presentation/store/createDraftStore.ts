import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToSignOut } from './sessionStore';

interface DraftState<Draft> {
  draftsByKey: Record<string, Draft | undefined>;
  /** An undefined `draft` discards the stored one. */
  setDraft(key: string, draft: Draft | undefined): void;
}

/** Creates a store of drafts that survive a restart and are erased at sign-out. */
export function createDraftStore<Draft>(storageKey: string) {
  const useDraftStore = create<DraftState<Draft>>()(
    persist(
      set => ({
        draftsByKey: {},
        setDraft: (key, draft) =>
          set(state => ({
            draftsByKey: { ...state.draftsByKey, [key]: draft },
          })),
      }),
      { name: storageKey, storage: createJSONStorage(() => AsyncStorage) },
    ),
  );
  subscribeToSignOut(() => useDraftStore.setState({ draftsByKey: {} }));
  return useDraftStore;
}
