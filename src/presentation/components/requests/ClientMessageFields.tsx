import { useFormikContext } from 'formik';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { string } from 'yup';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageText';
import { t } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { createTextSchema } from '../../validation/fieldSchemas';
import { NotifyClientField } from '../appointments/NotifyClientField';
import { ReplyTemplateSheet } from '../chat/ReplyTemplateSheet';
import { TemplateField } from '../automations/TemplateField';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export interface ClientMessageValues {
  notifyClient: boolean;
  message: string;
}

/** The schema of `message`, which is checked only while `notifyClient` is set. */
export const clientMessageSchema = string().when('notifyClient', {
  is: true,
  then: () =>
    createTextSchema(MAX_MESSAGE_LENGTH).required(
      t('requests.clientMessage.required'),
    ),
});

export function toClientMessageInput({
  notifyClient,
  message,
}: ClientMessageValues) {
  return { notifyClient, message: notifyClient ? message.trim() : undefined };
}

function confirmReplacement(): Promise<boolean> {
  return requestConfirmation({
    title: t('requests.clientMessage.replacement.title'),
    message: t('requests.clientMessage.replacement.message'),
    confirmLabel: t('requests.clientMessage.replacement.confirm'),
  });
}

interface Props {
  /** Fills the placeholders of a saved reply for this request. */
  requestId?: string;
  /** Edits the message as a template for many clients, with placeholder chips and a preview. */
  isTemplate?: boolean;
  /** Shows under the message, unless `isTemplate`. */
  hint?: string;
}

/** Edits `ClientMessageValues` in the surrounding form. */
export function ClientMessageFields({
  requestId,
  isTemplate = false,
  hint,
}: Props) {
  const { values, initialValues, setFieldValue } =
    useFormikContext<ClientMessageValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('requests.clientMessage.label');

  async function replaceMessage(text: string): Promise<void> {
    const hasEdits =
      values.message !== '' && values.message !== initialValues.message;
    if (!hasEdits || (await confirmReplacement())) {
      setFieldValue('message', text);
    }
  }

  return (
    <>
      <NotifyClientField enabledText={t('requests.clientMessage.toggleOn')} />
      {values.notifyClient && (
        <>
          {isTemplate ? (
            <TemplateField
              name="message"
              label={label}
              placeholderNames={['client_name', 'artist_name']}
            />
          ) : (
            <TextField name="message" label={label} hint={hint} multiline />
          )}
          <Button
            label={t('requests.clientMessage.useSavedReply')}
            icon={Zap}
            variant="secondary"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {isSheetOpen && (
        <ReplyTemplateSheet
          requestId={requestId}
          onSelect={replaceMessage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
