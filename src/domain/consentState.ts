import type { Schema } from './schema';

/** Returns whether the artist should read the signed record before the appointment. */
export function isConsentWarning(state: Schema<'ConsentState'>): boolean {
  return state === 'underage' || state === 'answeredYes';
}
