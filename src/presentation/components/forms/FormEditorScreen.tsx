import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import type { FormDraftState } from '../../hooks/useFormDraft';
import { t } from '../../i18n';
import { describeDraftState } from '../../i18n/questionText';
import { discardFormDraft } from '../../store/formDraftStore';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { QuestionList } from './QuestionList';

interface Props extends FormDraftState {
  title: string;
  /** The buttons that add a question. */
  addButtons: ReactNode;
  isSaving: boolean;
  onSave(): void;
  /** Shows above the questions. */
  children: ReactNode;
}

/** The editor that the booking form and the consent form share. */
export function FormEditorScreen({
  title,
  draft,
  hasUnsavedChanges,
  addButtons,
  isSaving,
  onSave,
  children,
}: Props) {
  const navigation = useNavigation();
  useDraftGuard(hasUnsavedChanges, () => discardFormDraft(draft.purpose));

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={describeDraftState(draft, hasUnsavedChanges)}
          actions={
            <IconButton
              icon={Eye}
              label={t('forms.preview.title')}
              onPress={() => navigation.navigate('FormPreview', { draft })}
            />
          }
        />
      }
      footer={
        <>
          {addButtons}
          <Button
            label={t('forms.editor.save')}
            isBusy={isSaving}
            isDisabled={!hasUnsavedChanges}
            needsConnection
            onPress={onSave}
          />
        </>
      }
    >
      <QuestionList draft={draft} header={children} />
    </Screen>
  );
}
