import type { TextInputProps } from 'react-native';

export const displayNameInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} satisfies TextInputProps;

export const cityInputProps = {
  autoCapitalize: 'words',
  autoComplete: 'postal-address-locality',
  textContentType: 'addressCity',
} satisfies TextInputProps;
