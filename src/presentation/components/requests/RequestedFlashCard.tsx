import Zap from 'lucide-react-native/icons/zap';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { Badge } from '../common/Badge';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface Props {
  design: Schema<'FlashDesign'>;
  /** Whether another request has taken this one-off design. */
  isUnavailable: boolean;
}

export function RequestedFlashCard({ design, isUnavailable }: Props) {
  return (
    <ListGroup>
      <ListRow
        icon={Zap}
        title={design.title}
        subtitle={[
          t('requests.flash'),
          formatMoney(design.priceMinor, design.currency),
          formatDuration(design.durationMin),
        ].join(' · ')}
        accessory={
          isUnavailable && (
            <Badge tone="danger" label={t('requests.detail.flashTaken')} />
          )
        }
      />
    </ListGroup>
  );
}
