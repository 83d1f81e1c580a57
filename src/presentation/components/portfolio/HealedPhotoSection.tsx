import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useHealedPhotosQuery } from '../../queries/healedPhotos';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { HealedPhotoRow } from './HealedPhotoRow';

/** The photos that the client sent after healing. Renders nothing without any. */
export function HealedPhotoSection({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const navigation = useNavigation();
  const photos = useHealedPhotosQuery(request).data;
  if (!photos?.length) {
    return null;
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
    <Section title={t('portfolio.healed.title')}>
      <ListGroup>
        {photos.some(photo => photo.isTouchUpRequested) && (
          <ListRow
            icon={CalendarPlus}
            title={t('portfolio.healed.touchUpRequested', {
              name: getFirstName(request.clientName),
            })}
            subtitle={t('portfolio.healed.bookTouchUp')}
            needsConnection
            onPress={bookTouchUp}
          />
        )}
        {photos.map(photo => (
          <HealedPhotoRow
            key={photo.id}
            requestId={request.id}
            photo={photo}
            photos={photos}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
