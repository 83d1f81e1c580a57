import { object } from 'yup';
import type { Schema } from '../../domain/schema';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
} from './fieldSchemas';

/** The form values that `ClientContactFields` edits. */
export interface ClientContactValues {
  name: string;
  email: string;
  whatsappNumber: string;
  hasWhatsappConsent: boolean;
  preferredChannel: Schema<'Channel'>;
}

export function getClientContactValues(
  client?: Schema<'Client'>,
): ClientContactValues {
  return {
    name: client?.name ?? '',
    email: client?.email ?? '',
    whatsappNumber: client?.whatsappNumber ?? '',
    hasWhatsappConsent: client?.hasWhatsappConsent ?? false,
    preferredChannel: client?.preferredChannel ?? 'email',
  };
}

export const clientContactSchema = object({
  name: createRequiredTextSchema(200),
  email: emailSchema,
  whatsappNumber: createTextSchema(40),
});

export function listReachableChannels(
  values: ClientContactValues,
): Schema<'Channel'>[] {
  const channels: Schema<'Channel'>[] = [];
  if (values.email.trim()) {
    channels.push('email');
  }
  if (values.whatsappNumber.trim() && values.hasWhatsappConsent) {
    channels.push('whatsapp');
  }
  return channels;
}

/** The result is also a valid `ClientPatch`, in which an empty contact is removed. */
export function toClientInput(
  values: ClientContactValues,
): Schema<'ClientInput'> {
  const channels = listReachableChannels(values);
  return {
    name: values.name.trim(),
    email: values.email.trim(),
    whatsappNumber: values.whatsappNumber.trim(),
    hasWhatsappConsent: channels.includes('whatsapp'),
    preferredChannel: channels.includes(values.preferredChannel)
      ? values.preferredChannel
      : channels[0],
  };
}
