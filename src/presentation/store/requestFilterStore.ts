import { create } from 'zustand';
import type { RequestFilter } from '../queries/requestList';
import { subscribeToSignOut } from './sessionStore';

/** The filter and sort that apply to every tab of Requests. An unset field is undefined. */
export type FilterCriteria = Omit<
  RequestFilter,
  'status' | 'search' | 'clientId'
>;

export const useRequestFilterStore = create<FilterCriteria>(() => ({}));

export function setFilterCriteria(criteria: FilterCriteria): void {
  useRequestFilterStore.setState(criteria, true);
}

export function clearFilterCriteria(): void {
  setFilterCriteria({});
}

subscribeToSignOut(clearFilterCriteria);
