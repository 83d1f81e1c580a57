import { useNavigation } from '@react-navigation/native';
import type { FormikConfig, FormikContextType, FormikValues } from 'formik';
import { type ReactNode, useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { showError, showToast } from '../../store/toastStore';
import { Button } from './Button';
import { FormContent } from './FormContent';
import { Header } from './Header';
import { Screen } from './Screen';

interface Deletion {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  /** Deletes the resource and resolves with the text of the toast. */
  onDelete(): Promise<string>;
}

interface Props<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema'
> {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  isSubmitDestructive?: boolean;
  /** False for an editor that saves to a local draft. */
  needsConnection?: boolean;
  /** Saves the values and resolves with the text of the toast. */
  onSave(values: Values): Promise<string>;
  /** Navigates away after a save or deletion. It defaults to going back. */
  onDone?(): void;
  deletion?: Deletion;
  children(form: FormikContextType<Values>): ReactNode;
}

/** A form that saves and closes. It asks before unsaved changes are lost. */
export function EditorScreen<Values extends FormikValues>({
  title,
  subtitle,
  submitLabel = t('common.save'),
  isSubmitDestructive = false,
  needsConnection = true,
  onSave,
  onDone,
  deletion,
  children,
  ...formConfig
}: Props<Values>) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm<Values>({
    ...formConfig,
    onSubmit: async values => closeEditor(await onSave(values)),
  });
  const guard = useUnsavedChangesGuard(form.dirty);

  function closeEditor(toastMessage: string): void {
    showToast(toastMessage);
    guard.allowLeaving();
    // The artist may have left while the request was in flight.
    if (navigation.isFocused()) {
      (onDone ?? navigation.goBack)();
    }
  }

  async function confirmDeletion({
    label,
    confirmationTitle,
    confirmationMessage,
    onDelete,
  }: Deletion) {
    const isConfirmed = await requestConfirmation({
      title: confirmationTitle,
      message: confirmationMessage,
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await onDelete().then(closeEditor, showError);
      setIsDeleting(false);
    }
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={
        <Button
          label={submitLabel}
          variant={isSubmitDestructive ? 'danger' : 'primary'}
          isBusy={form.isSubmitting}
          isDisabled={isDeleting}
          needsConnection={needsConnection}
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        {children(form)}
        {deletion && (
          <Button
            label={deletion.label}
            variant="danger"
            isBusy={isDeleting}
            isDisabled={form.isSubmitting}
            needsConnection={needsConnection}
            onPress={() => confirmDeletion(deletion)}
          />
        )}
      </FormContent>
    </Screen>
  );
}
