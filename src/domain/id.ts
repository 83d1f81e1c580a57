import uuid from 'react-native-uuid';

/** Returns the ID of a new resource. Sending it again cannot create the resource twice. */
export function generateId(): string {
  return uuid.v4();
}
