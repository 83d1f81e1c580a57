import { createContext, useContext, useMemo } from 'react';
import type { Schema } from '../../domain/schema';
import { WallClock } from '../../domain/WallClock';

export const ProfileContext = createContext<Schema<'Profile'> | undefined>(
  undefined,
);

/** Returns the profile, which is loaded before any screen after onboarding renders. */
export function useProfile(): Schema<'Profile'> {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('ProfileContext has no profile');
  }
  return profile;
}

export function useWallClock(): WallClock {
  const { timezone, clockFormat } = useProfile();
  return useMemo(
    () => new WallClock(timezone, clockFormat),
    [timezone, clockFormat],
  );
}
