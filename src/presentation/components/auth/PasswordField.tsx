import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { MIN_PASSWORD_LENGTH } from '../../validation/authSchemas';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';

interface Props extends TextFieldProps {
  /** Shows the length rule, and asks the password manager to suggest a password. */
  isNew?: boolean;
}

export function PasswordField({ isNew = false, ...fieldProps }: Props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      hint={
        isNew
          ? t('auth.password.hint', { min: MIN_PASSWORD_LENGTH })
          : undefined
      }
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      secureTextEntry={!isVisible}
      accessory={
        <View style={styles.visibilityButton}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={t(isVisible ? 'auth.password.hide' : 'auth.password.show')}
            variant="plain"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -spacing.md },
});
