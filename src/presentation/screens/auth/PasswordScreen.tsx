import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { object, string } from 'yup';
import type { Schema } from '../../../domain/schema';
import { PasswordField } from '../../components/auth/PasswordField';
import { Button } from '../../components/common/Button';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useAccountQuery, useSetPasswordMutation } from '../../queries/account';
import { useRequestMagicLinkMutation } from '../../queries/auth';
import { spacing } from '../../theme';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '../../validation/authSchemas';

function ForgottenPasswordButton({ email }: { email: string }) {
  const navigation = useNavigation();
  const requestMagicLink = useRequestMagicLinkMutation();
  return (
    <Button
      label={t('auth.password.forgotten')}
      variant="link"
      isCompact
      isBusy={requestMagicLink.isPending}
      needsConnection
      onPress={() =>
        requestMagicLink.mutate(email, {
          onSuccess: () => navigation.navigate('MagicLinkCode', { email }),
        })
      }
      style={styles.forgottenButton}
    />
  );
}

function PasswordEditor({ account }: { account: Schema<'Account'> }) {
  const { email, hasPassword, isCurrentPasswordRequired } = account;
  const setPassword = useSetPasswordMutation();
  const newPasswordRef = useRef<TextInput>(null);

  return (
    <EditorScreen
      title={t(
        hasPassword ? 'auth.password.changeTitle' : 'auth.password.setTitle',
      )}
      subtitle={email}
      initialValues={{ currentPassword: '', newPassword: '' }}
      validationSchema={object({
        currentPassword: isCurrentPasswordRequired
          ? currentPasswordSchema
          : string(),
        newPassword: newPasswordSchema,
      })}
      onSave={async ({ currentPassword, newPassword }) => {
        await setPassword.mutateAsync(
          isCurrentPasswordRequired
            ? { currentPassword, newPassword }
            : { newPassword },
        );
        return t('auth.password.saved');
      }}
    >
      {() => (
        <>
          {isCurrentPasswordRequired && (
            <View>
              <PasswordField
                name="currentPassword"
                label={t('auth.password.current')}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => newPasswordRef.current?.focus()}
              />
              <ForgottenPasswordButton email={email} />
            </View>
          )}
          <PasswordField
            ref={newPasswordRef}
            name="newPassword"
            label={t('auth.password.new')}
            isNew
            returnKeyType="done"
          />
          <Notice message={t('auth.password.otherDevices')} />
        </>
      )}
    </EditorScreen>
  );
}

export function PasswordScreen({ navigation }: RouteProps<'Password'>) {
  const accountQuery = useAccountQuery();
  const isIdentityConfirmed =
    accountQuery.data?.isCurrentPasswordRequired === false;

  // Closes the code screen above this one, whether its code or its link was used.
  useEffect(() => {
    if (isIdentityConfirmed && !navigation.isFocused()) {
      navigation.popTo('Password');
    }
  }, [isIdentityConfirmed, navigation]);

  return (
    <QueryScreen
      query={accountQuery}
      title={t('auth.password.label')}
      shape="fields"
    >
      {account => <PasswordEditor account={account} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  forgottenButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
