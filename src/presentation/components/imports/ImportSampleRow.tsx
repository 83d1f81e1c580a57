import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { getDurationMin } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { useProfile, useWallClock } from '../../providers/profile';
import { ListRow } from '../common/ListRow';

export function ImportSampleRow({ row }: { row: Schema<'ImportRow'> }) {
  const clock = useWallClock();
  const { currency } = useProfile();
  const { startAt, endAt, priceMinor, depositMinor } = row;

  const lines = [
    [row.email, row.phone],
    startAt && endAt
      ? [
          clock.formatDateTime(startAt),
          formatDuration(getDurationMin(startAt, endAt)),
        ]
      : [],
    [
      priceMinor && formatMoney(priceMinor, currency),
      depositMinor &&
        t('imports.preview.depositPaid', {
          amount: formatMoney(depositMinor, currency),
        }),
    ],
  ];

  return (
    <ListRow
      title={row.name}
      subtitle={lines
        .map(parts => parts.filter(Boolean).join(' · '))
        .filter(Boolean)
        .join('\n')}
    />
  );
}
