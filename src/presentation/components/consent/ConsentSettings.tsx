import { useNavigation } from '@react-navigation/native';
import type { Schema } from '../../../domain/schema';
import { useFormDraft } from '../../hooks/useFormDraft';
import { t } from '../../i18n';
import { describeDraftState } from '../../i18n/questionText';
import { useUpdateConsentFormMutation } from '../../queries/consentForm';
import { showToast } from '../../store/toastStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ToggleRow } from '../common/ToggleRow';

/** The switch of the consent form, which saves at once, and the link to its editor. */
export function ConsentSettings({ form }: { form: Schema<'ConsentForm'> }) {
  const navigation = useNavigation();
  const updateForm = useUpdateConsentFormMutation();
  const { draft, hasUnsavedChanges } = useFormDraft('consent', form);
  const { isEnabled } = updateForm.isPending ? updateForm.variables : form;

  function setEnabled(shouldEnable: boolean): void {
    updateForm.mutate(
      { isEnabled: shouldEnable, text: form.text, questions: form.questions },
      {
        onSuccess: () =>
          showToast(t(shouldEnable ? 'consent.enabled' : 'consent.disabled')),
      },
    );
  }

  return (
    <ListGroup>
      <ToggleRow
        title={t('consent.toggle')}
        subtitle={t(isEnabled ? 'consent.enabledHint' : 'consent.disabledHint')}
        value={isEnabled}
        isDisabled={updateForm.isPending}
        needsConnection
        onChange={setEnabled}
      />
      <ListRow
        title={t('consent.content')}
        subtitle={describeDraftState(draft, hasUnsavedChanges)}
        onPress={() => navigation.navigate('ConsentEditor')}
      />
    </ListGroup>
  );
}
