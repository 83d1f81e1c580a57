import Calendar from 'lucide-react-native/icons/calendar';
import type { Schema } from '../../../domain/schema';
import {
  describeAppointment,
  formatTimeRange,
} from '../../i18n/appointmentText';
import { useWallClock } from '../../providers/profile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface Props {
  appointment: Schema<'Appointment'>;
  caption?: string;
}

export function AppointmentSummary({ appointment, caption }: Props) {
  const clock = useWallClock();
  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={`${clock.formatDate(appointment.startAt)}, ${formatTimeRange(clock, appointment)}`}
        subtitle={caption ?? describeAppointment(appointment)}
      />
    </ListGroup>
  );
}
