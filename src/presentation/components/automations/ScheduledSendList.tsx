import { View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useScheduledSendsQuery } from '../../queries/automations';
import { Badge, type BadgeTone } from '../common/Badge';
import { InlineQueryFallback } from '../common/InlineQueryFallback';
import { ListRow } from '../common/ListRow';

const STATE_TONES: Record<Schema<'ScheduledSendState'>, BadgeTone> = {
  pending: 'gold',
  sent: 'success',
  skipped: 'neutral',
  failed: 'danger',
};

function ScheduledSendRow({ send }: { send: Schema<'ScheduledSend'> }) {
  const clock = useWallClock();
  return (
    <View accessible role="listitem">
      <ListRow
        title={t(`automations.kind.${send.kind}`)}
        subtitle={
          send.skipReason
            ? t(`automations.sends.skipReason.${send.skipReason}`)
            : clock.formatDateTime(send.dueAt)
        }
        accessory={
          <Badge
            label={t(`automations.sends.state.${send.state}`)}
            tone={STATE_TONES[send.state]}
          />
        }
      />
    </View>
  );
}

/** The automated messages of an appointment, as bare rows for a card to hold. */
export function ScheduledSendList({
  appointment,
}: {
  appointment: Schema<'Appointment'>;
}) {
  const query = useScheduledSendsQuery(appointment);
  if (!query.data) {
    return <InlineQueryFallback query={query} />;
  }
  return (
    <View role="list" aria-label={t('automations.sends.title')}>
      {query.data.map(send => (
        <ScheduledSendRow key={send.id} send={send} />
      ))}
    </View>
  );
}
