import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { FigureRow } from '../common/FigureRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function ImportCounts({ report }: { report: Schema<'ImportReport'> }) {
  const { duplicateRowCount, pastBookingCount, errorCount } = report;
  return (
    <ListGroup>
      <FigureRow
        figures={[
          {
            label: t('imports.report.clients'),
            value: String(report.newClientCount),
          },
          {
            label: t('imports.report.bookings'),
            value: String(report.newBookingCount),
          },
          {
            label: t('imports.report.errors'),
            value: String(errorCount),
            color: errorCount > 0 ? 'danger' : 'text',
          },
        ]}
      />
      {duplicateRowCount > 0 && (
        <ListRow
          icon={CopyCheck}
          title={t('imports.report.duplicates', { count: duplicateRowCount })}
          subtitle={t('imports.report.duplicatesHint')}
        />
      )}
      {pastBookingCount > 0 && (
        <ListRow
          icon={CalendarOff}
          title={t('imports.report.past', { count: pastBookingCount })}
          subtitle={t('imports.report.pastHint')}
        />
      )}
    </ListGroup>
  );
}
