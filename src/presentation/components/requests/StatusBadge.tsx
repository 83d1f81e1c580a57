import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Badge, type BadgeTone } from '../common/Badge';

const TONES: Record<Schema<'RequestStatus'>, BadgeTone> = {
  new: 'gold',
  consultation: 'gold',
  slotOffered: 'gold',
  confirmed: 'success',
  completed: 'success',
  declined: 'danger',
  cancelled: 'danger',
};

export function StatusBadge({ status }: { status: Schema<'RequestStatus'> }) {
  return (
    <Badge label={t(`common.requestStatus.${status}`)} tone={TONES[status]} />
  );
}
