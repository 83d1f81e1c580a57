import { foldText } from './textFolding';

const MAX_HANDLE_LENGTH = 30;
const HANDLE_PATTERN = new RegExp(`^[a-z0-9-]{3,${MAX_HANDLE_LENGTH}}$`);

/** Returns "ink-lab" for " @Ink-Lab". */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function isValidHandle(text: string): boolean {
  return HANDLE_PATTERN.test(normalizeHandle(text));
}

/** Returns "ines-oneil" for "Inés O’Neil", and an empty string for a name without Latin letters or digits. */
export function suggestHandle(displayName: string): string {
  const words = foldText(displayName)
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/g);
  return (words ?? []).join('-').slice(0, MAX_HANDLE_LENGTH).replace(/-$/, '');
}
