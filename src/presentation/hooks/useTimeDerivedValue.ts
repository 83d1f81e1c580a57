import { useSyncExternalStore } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToTime(listener: () => void): () => void {
  const timer = setInterval(listener, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `getValue()`, and renders again when the current time changes its result. */
export function useTimeDerivedValue(getValue: () => string): string {
  return useSyncExternalStore(subscribeToTime, getValue);
}
