import { create } from 'zustand';
import type { RequestTab } from '../../domain/requestTabs';
import { subscribeToSignOut } from './sessionStore';

export const useRequestTabStore = create<{ tab: RequestTab }>(() => ({
  tab: 'new',
}));

export function selectRequestTab(tab: RequestTab): void {
  useRequestTabStore.setState({ tab });
}

subscribeToSignOut(() => selectRequestTab('new'));
