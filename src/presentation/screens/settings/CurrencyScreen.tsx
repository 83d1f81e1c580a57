import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { CurrencyField } from '../../components/settings/CurrencyField';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { useUpdateProfileMutation } from '../../queries/profile';

export function CurrencyScreen() {
  const { currency } = useProfile();
  const updateProfile = useUpdateProfileMutation();
  return (
    <EditorScreen
      title={t('settings.currency.label')}
      initialValues={{ currency }}
      onSave={async values => {
        await updateProfile.mutateAsync(values);
        return t('settings.currency.saved');
      }}
    >
      {() => (
        <>
          <CurrencyField />
          <Notice
            title={t('settings.currency.noticeTitle')}
            message={t('settings.currency.notice')}
          />
        </>
      )}
    </EditorScreen>
  );
}
