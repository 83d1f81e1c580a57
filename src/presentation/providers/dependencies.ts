import { createContext, useContext } from 'react';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Backend } from '../../data/api/Backend';
import type { Services } from '../../domain/device/Services';

/** What an entry point hands to the app. */
export interface Dependencies {
  backend: Backend;
  services: Services;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('DependenciesContext has no provider');
  }
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useBackend(): Backend {
  return useDependencies().backend;
}

export function useApi(): ApiClient {
  return useBackend().api;
}
