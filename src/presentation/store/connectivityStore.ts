import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore(
    state => !state.hasNetwork || !state.isServerReachable,
  );
}
