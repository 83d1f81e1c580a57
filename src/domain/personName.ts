export function getFirstName(fullName: string): string {
  return fullName.trim().replace(/\s.*/, '');
}

/** Returns the first letter of each of the first two words. */
export function getInitials(fullName: string): string {
  return fullName
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
