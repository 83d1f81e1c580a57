import type { Schema } from '../../domain/schema';
import { t } from '.';

/** Returns text such as "WhatsApp · Slot offered". */
export function formatChatSubtitle(
  channel: Schema<'Channel'> | undefined,
  status: Schema<'RequestStatus'>,
): string {
  const statusText = t(`common.requestStatus.${status}`);
  return channel
    ? `${t(`common.channel.${channel}`)} · ${statusText}`
    : statusText;
}
