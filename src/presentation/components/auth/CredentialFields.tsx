import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../i18n';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface Props {
  isNewPassword?: boolean;
  onSubmit(): void;
}

/** The fields for the form values `email` and `password`. The return key moves on and then submits. */
export function CredentialFields({ isNewPassword = false, onSubmit }: Props) {
  const { isSubmitting } = useFormikContext();
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        name="password"
        label={t('auth.password.label')}
        placeholder={isNewPassword ? undefined : t('auth.password.placeholder')}
        isNew={isNewPassword}
        returnKeyType="go"
        onSubmitEditing={isSubmitting ? undefined : onSubmit}
      />
    </>
  );
}
