import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import type { ClientContactValues } from '../../validation/clientContactForm';
import { ChipPicker } from '../common/ChipPicker';
import { ListGroup } from '../common/ListGroup';
import { TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';

const CHANNEL_OPTIONS = [
  { value: 'email', label: t('common.channel.email') },
  { value: 'whatsapp', label: t('common.channel.whatsapp') },
] as const;

interface Props {
  /** Precedes each field name, such as "client." for values nested under `client`. */
  namePrefix?: string;
}

/** Edits the `ClientContactValues` of the surrounding form. Autofill is off, because it offers the artist's own details. */
export function ClientContactFields({ namePrefix = '' }: Props) {
  const { isWhatsappAvailable } = useProfile();
  const form = useFormikContext();
  const emailRef = useRef<TextInput>(null);
  const numberRef = useRef<TextInput>(null);

  function getField<Name extends keyof ClientContactValues>(name: Name) {
    const path = namePrefix + name;
    return {
      path,
      ...form.getFieldMeta<ClientContactValues[Name]>(path),
      ...form.getFieldHelpers<ClientContactValues[Name]>(path),
    };
  }
  const email = getField('email');
  const number = getField('whatsappNumber');
  const consent = getField('hasWhatsappConsent');
  const channel = getField('preferredChannel');
  const canUseWhatsapp = isWhatsappAvailable && number.value.trim() !== '';

  function changeNumber(text: string): void {
    // Stored consent applies to the stored number only.
    if (number.value === number.initialValue) {
      consent.setValue(false, false);
    }
    number.setValue(text);
  }

  return (
    <>
      <TextField
        name={getField('name').path}
        label={t('clients.contact.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <TextField
        ref={emailRef}
        name={email.path}
        label={t('clients.contact.email')}
        isOptional
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => numberRef.current?.focus()}
      />
      <TextField
        ref={numberRef}
        name={number.path}
        label={t(
          `clients.contact.${isWhatsappAvailable ? 'whatsappNumber' : 'phoneNumber'}`,
        )}
        hint={t('clients.contact.numberHint')}
        isOptional
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={changeNumber}
      />
      {canUseWhatsapp && (
        <ListGroup>
          <ToggleRow
            title={t('clients.contact.consent')}
            subtitle={t('clients.contact.consentHint')}
            value={consent.value}
            onChange={consent.setValue}
          />
        </ListGroup>
      )}
      {canUseWhatsapp && consent.value && email.value.trim() !== '' && (
        <ChipPicker
          label={t('clients.contact.channel')}
          options={CHANNEL_OPTIONS}
          value={channel.value}
          onChange={channel.setValue}
        />
      )}
    </>
  );
}
