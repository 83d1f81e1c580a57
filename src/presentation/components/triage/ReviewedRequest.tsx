import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { listRequestPhotos } from '../../../domain/requestContent';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useTransientRequestQuery } from '../../queries/triage';
import { radii, spacing } from '../../theme';
import { AgeText } from '../common/AgeText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { PhotoTile } from '../requests/PhotoTile';
import { RequestAnswers } from '../requests/RequestAnswers';

/** Leaves the idea and the short answers visible without scrolling. */
const COVER_HEIGHT_FRACTION = 0.36;

/** Shows `summary` at once, and the rest of the request when it has loaded. */
export function ReviewedRequest({
  summary,
}: {
  summary: Schema<'RequestSummary'>;
}) {
  const query = useTransientRequestQuery(summary.id);
  const request = query.data ?? summary;
  const photos = listRequestPhotos(request);
  const coverHeight = useWindowDimensions().height * COVER_HEIGHT_FRACTION;

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.name}
        >
          {request.clientName}
        </AppText>
        {request.isShortlisted && (
          <Badge tone="gold" label={t('requests.shortlisted')} />
        )}
        <AgeText instant={request.submittedAt} />
      </View>
      <PhotoTile
        photos={photos}
        index={0}
        isLarge
        style={{ height: coverHeight }}
      />
      {photos.length > 1 && (
        <View style={styles.thumbnails}>
          {photos.slice(1).map((_photo, index) => (
            <PhotoTile
              key={index}
              photos={photos}
              index={index + 1}
              style={styles.thumbnail}
            />
          ))}
        </View>
      )}
      <RequestAnswers request={request} />
      {query.isLoadingError && (
        <Notice isWarning message={t('triage.review.incomplete')} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 66, height: 66, borderRadius: radii.thumbnail },
});
