import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'handledMagicLink';

/** Enough of a token to recognise it, and too little to sign in with. */
const SUFFIX_LENGTH = 6;

export function markMagicLinkHandled(token: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, token.slice(-SUFFIX_LENGTH));
}

export async function wasMagicLinkHandled(token: string): Promise<boolean> {
  const suffix = await AsyncStorage.getItem(STORAGE_KEY);
  return suffix === token.slice(-SUFFIX_LENGTH);
}
