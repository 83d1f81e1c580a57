import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { listRequestPhotos } from '../../../domain/requestContent';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatAge } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { useTransientRequestQuery } from '../../queries/triage';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { RequestAnswers } from '../requests/RequestAnswers';
import { ReviewPhotos } from './ReviewPhotos';

/** Shows `summary` at once, and the rest of the request when it has loaded. */
export function ReviewedRequest({
  summary,
}: {
  summary: Schema<'RequestSummary'>;
}) {
  const query = useTransientRequestQuery(summary.id);
  const request = query.data ?? summary;
  const clock = useWallClock();

  // The focus of a screen reader stays on the decision button while the request changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary.clientName);
  }, [summary.clientName]);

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
        <AppText variant="secondary">
          {formatAge(clock, request.submittedAt)}
        </AppText>
      </View>
      <ReviewPhotos photos={listRequestPhotos(request)} />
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
});
