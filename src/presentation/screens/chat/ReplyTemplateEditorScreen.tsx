import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { object } from 'yup';
import { generateId } from '../../../domain/id';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageText';
import { TemplateField } from '../../components/automations/TemplateField';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import {
  useDeleteReplyTemplateMutation,
  useSaveReplyTemplateMutation,
} from '../../queries/replyTemplates';
import { createRequiredTextSchema } from '../../validation/fieldSchemas';

const replyTemplateSchema = object({
  title: createRequiredTextSchema(80),
  template: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
});

export function ReplyTemplateEditorScreen({
  route,
}: RouteProps<'ReplyTemplateEditor'>) {
  const { replyTemplate } = route.params;
  const [id] = useState(() => replyTemplate?.id ?? generateId());
  const saveMutation = useSaveReplyTemplateMutation(replyTemplate?.id);
  const deleteMutation = useDeleteReplyTemplateMutation();

  return (
    <EditorScreen
      title={
        replyTemplate
          ? t('chat.replyTemplates.editTitle')
          : t('chat.replyTemplates.newTitle')
      }
      initialValues={{
        title: replyTemplate?.title ?? '',
        template: replyTemplate?.template ?? '',
      }}
      validationSchema={replyTemplateSchema}
      onSave={async values => {
        await saveMutation.mutateAsync({ id, ...values });
        return t('chat.replyTemplates.saved');
      }}
      deletion={
        replyTemplate && {
          label: t('chat.replyTemplates.delete'),
          confirmationTitle: t('chat.replyTemplates.deleteTitle'),
          confirmationMessage: t('chat.replyTemplates.deleteMessage'),
          onDelete: async () => {
            await deleteMutation.mutateAsync(id);
            return t('chat.replyTemplates.deleted');
          },
        }
      }
    >
      {() => (
        <>
          <TextField
            name="title"
            label={t('chat.replyTemplates.name')}
            placeholder={t('chat.replyTemplates.nameExample')}
            hint={t('chat.replyTemplates.nameHint')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          />
          <TemplateField
            name="template"
            label={t('chat.replyTemplates.text')}
          />
        </>
      )}
    </EditorScreen>
  );
}
