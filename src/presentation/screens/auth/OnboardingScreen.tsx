import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { object, string } from 'yup';
import {
  isValidHandle,
  normalizeHandle,
  suggestHandle,
} from '../../../domain/handle';
import {
  getDeviceClockFormat,
  suggestCurrency,
} from '../../../domain/onboardingDefaults';
import { getDeviceTimezone } from '../../../domain/timezones';
import { BookingLinkPreview } from '../../components/auth/BookingLinkPreview';
import { OnboardingMenu } from '../../components/auth/OnboardingMenu';
import { Button } from '../../components/common/Button';
import { FormContent } from '../../components/common/FormContent';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import {
  cityInputProps,
  displayNameInputProps,
} from '../../components/profile/profileInputProps';
import { CurrencyField } from '../../components/settings/CurrencyField';
import { TimezoneField } from '../../components/settings/TimezoneField';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { useCreateProfileMutation } from '../../queries/profile';
import {
  createRequiredTextSchema,
  createTextSchema,
} from '../../validation/fieldSchemas';

const validationSchema = object({
  displayName: createRequiredTextSchema(80),
  handle: string().test('handle', t('auth.onboarding.handleInvalid'), text =>
    isValidHandle(text ?? ''),
  ),
  city: createTextSchema(80),
});

function getInitialValues() {
  const timezone = getDeviceTimezone();
  return {
    displayName: '',
    handle: '',
    city: '',
    timezone,
    currency: suggestCurrency(timezone),
    clockFormat: getDeviceClockFormat(),
  };
}

export function OnboardingScreen() {
  const createProfile = useCreateProfileMutation();
  const handleRef = useRef<TextInput>(null);
  const cityRef = useRef<TextInput>(null);
  const [initialValues] = useState(getInitialValues);
  const form = useForm({
    initialValues,
    validationSchema,
    onSubmit: values =>
      createProfile.mutateAsync({
        ...values,
        displayName: values.displayName.trim(),
        handle: normalizeHandle(values.handle),
        city: values.city.trim(),
      }),
  });

  /** The handle follows the name until the artist has typed another. */
  function changeDisplayName(displayName: string): void {
    form.setValues(values => {
      const isHandleSuggested =
        values.handle === '' ||
        values.handle === suggestHandle(values.displayName);
      return {
        ...values,
        displayName,
        handle: isHandleSuggested ? suggestHandle(displayName) : values.handle,
      };
    });
  }

  return (
    <Screen
      header={
        <Header
          isTab
          title={t('auth.onboarding.title')}
          actions={<OnboardingMenu />}
        />
      }
      footer={
        <Button
          label={t('auth.onboarding.submit')}
          isBusy={form.isSubmitting}
          needsConnection
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        <BookingLinkPreview handle={normalizeHandle(form.values.handle)} />
        <TextField
          name="displayName"
          label={t('profile.displayName')}
          placeholder={t('auth.onboarding.namePlaceholder')}
          {...displayNameInputProps}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={changeDisplayName}
          onSubmitEditing={() => handleRef.current?.focus()}
        />
        <TextField
          ref={handleRef}
          name="handle"
          label={t('auth.onboarding.handle')}
          hint={t('auth.onboarding.handleHint')}
          placeholder={t('auth.onboarding.handlePlaceholder')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => cityRef.current?.focus()}
        />
        <TextField
          ref={cityRef}
          name="city"
          label={t('profile.city')}
          isOptional
          {...cityInputProps}
          returnKeyType="done"
        />
        <TimezoneField />
        <CurrencyField />
      </FormContent>
    </Screen>
  );
}
