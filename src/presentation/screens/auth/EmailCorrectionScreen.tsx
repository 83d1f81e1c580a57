import { object } from 'yup';
import { EmailField } from '../../components/auth/EmailField';
import { EditorScreen } from '../../components/common/EditorScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useCorrectEmailMutation } from '../../queries/account';
import { requiredEmailSchema } from '../../validation/authSchemas';

const validationSchema = object({ email: requiredEmailSchema });

export function EmailCorrectionScreen({
  route,
}: RouteProps<'EmailCorrection'>) {
  const correctEmail = useCorrectEmailMutation();
  return (
    <EditorScreen
      title={t('auth.correction.title')}
      submitLabel={t('auth.correction.submit')}
      initialValues={{ email: route.params.email }}
      validationSchema={validationSchema}
      onSave={async ({ email }) => {
        await correctEmail.mutateAsync({ email: email.trim() });
        return t('auth.code.resent');
      }}
    >
      {() => (
        <EmailField
          hint={t('auth.correction.hint')}
          autoFocus
          returnKeyType="done"
        />
      )}
    </EditorScreen>
  );
}
