import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { findTouchUpAppointment } from '../../../domain/touchUp';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useClientHistory } from '../../queries/clientHistory';
import { ListRow } from '../common/ListRow';

interface Props {
  request: Schema<'BookingRequest'>;
  /** When the client asked for the touch-up, in epoch milliseconds. */
  requestedAt: number;
}

/** Books the touch-up that a client asked for, or shows its date once it is booked. */
export function TouchUpRow({ request, requestedAt }: Props) {
  const navigation = useNavigation();
  const clock = useWallClock();
  // The touch-up of a completed request belongs to a new request.
  const { requests } = useClientHistory(request.clientId);
  const appointment = findTouchUpAppointment(
    [request, ...requests].flatMap(({ appointments = [] }) => appointments),
    requestedAt,
  );

  if (appointment) {
    return (
      <ListRow
        icon={CalendarCheck}
        title={t(
          appointment.status === 'completed'
            ? 'portfolio.healed.touchUpCompleted'
            : 'portfolio.healed.touchUpScheduled',
        )}
        subtitle={clock.formatDateTime(appointment.startAt)}
      />
    );
  }

  const bookTouchUp = () =>
    request.allowedActions.includes('addAppointment')
      ? navigation.navigate('SetAppointment', {
          kind: 'touchUp',
          requestId: request.id,
        })
      : navigation.navigate('NewBooking', {
          kind: 'touchUp',
          clientId: request.clientId,
        });

  return (
    <ListRow
      icon={CalendarPlus}
      title={t('portfolio.healed.touchUpRequested', {
        name: getFirstName(request.clientName),
      })}
      subtitle={t('portfolio.healed.bookTouchUp')}
      needsConnection
      onPress={bookTouchUp}
    />
  );
}
