import { t } from '../../i18n';
import { TextField, type TextFieldProps } from '../common/TextField';

/** The sign-in address, bound to the form value `email`. */
export function EmailField(props: Omit<TextFieldProps, 'name' | 'label'>) {
  return (
    <TextField
      name="email"
      label={t('auth.email.label')}
      placeholder={t('auth.email.placeholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      {...props}
    />
  );
}
