import type { Schema } from './schema';

/** Returns the address of the preferred channel. A client without a channel can still have a number. */
export function getContactAddress({
  preferredChannel,
  email,
  whatsappNumber,
}: Schema<'Client'> | Schema<'ClientSummary'>): string | undefined {
  return preferredChannel === 'email' ? email : whatsappNumber;
}

/** WhatsApp stays the preferred channel when its consent is withdrawn, but carries no messages. */
export function hasUsableChannel({
  preferredChannel,
  hasWhatsappConsent,
}: Schema<'Client'>): boolean {
  return (
    preferredChannel === 'email' ||
    (preferredChannel === 'whatsapp' && hasWhatsappConsent)
  );
}
