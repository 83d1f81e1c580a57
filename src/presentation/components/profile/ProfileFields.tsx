import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../i18n';
import { TextField } from '../common/TextField';
import { FaqFields } from './FaqFields';
import { cityInputProps, displayNameInputProps } from './profileInputProps';
import { StyleTagFields } from './StyleTagFields';

/** The fields of a form whose values are `ProfileValues`. */
export function ProfileFields() {
  const cityRef = useRef<TextInput>(null);
  const bioRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        name="displayName"
        label={t('profile.displayName')}
        {...displayNameInputProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => cityRef.current?.focus()}
      />
      <TextField
        ref={cityRef}
        name="city"
        label={t('profile.city')}
        {...cityInputProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bioRef.current?.focus()}
      />
      <TextField
        ref={bioRef}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        multiline
      />
      <StyleTagFields />
      <FaqFields />
      <TextField
        name="policies"
        label={t('profile.policies')}
        placeholder={t('profile.policiesPlaceholder')}
        multiline
      />
      <TextField
        name="studioAddress"
        label={t('profile.studioAddress')}
        hint={t('profile.studioAddressHint')}
        autoCapitalize="words"
        autoComplete="street-address"
        multiline
      />
    </>
  );
}
