import type { Schema } from '../../../domain/schema';
import { findTouchUpRequestTime } from '../../../domain/touchUp';
import { t } from '../../i18n';
import { useHealedPhotosQuery } from '../../queries/healedPhotos';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { HealedPhotoRow } from './HealedPhotoRow';
import { TouchUpRow } from './TouchUpRow';

/** The photos that the client sent after healing. Renders nothing without any. */
export function HealedPhotoSection({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const photos = useHealedPhotosQuery(request).data;
  if (!photos?.length) {
    return null;
  }

  const touchUpRequestedAt = findTouchUpRequestTime(photos);

  return (
    <Section title={t('portfolio.healed.title')}>
      <ListGroup>
        {touchUpRequestedAt !== undefined && (
          <TouchUpRow request={request} requestedAt={touchUpRequestedAt} />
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
