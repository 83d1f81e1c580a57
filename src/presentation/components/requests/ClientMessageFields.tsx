import { useFormikContext } from 'formik';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { string } from 'yup';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageText';
import { t } from '../../i18n';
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
  const { values, setFieldValue } = useFormikContext<ClientMessageValues>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('requests.clientMessage.label');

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
          onSelect={text => setFieldValue('message', text)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
