import { StyleSheet, View } from 'react-native';
import { listAnswerPhotos } from '../../../domain/requestContent';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { PhotoTile } from './PhotoTile';

function AnswerValue({ answer }: { answer: Schema<'Answer'> }) {
  const photos = listAnswerPhotos(answer);
  if (photos.length > 0) {
    return (
      <View style={styles.photos}>
        {photos.map((_photo, index) => (
          <PhotoTile
            key={index}
            photos={photos}
            index={index}
            style={styles.photo}
          />
        ))}
      </View>
    );
  }
  return answer.displayValue ? (
    <AppText selectable>{answer.displayValue}</AppText>
  ) : (
    <AppText color="textSecondary">{t('requests.answers.unanswered')}</AppText>
  );
}

/** A card of questions with their answers. It renders nothing without `answers`. */
export function AnswerList({ answers }: { answers: Schema<'Answer'>[] }) {
  if (answers.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {answers.map(answer => (
        <View key={answer.questionId} style={styles.answer}>
          <AppText variant="secondary">{answer.label}</AppText>
          <AnswerValue answer={answer} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 2, paddingVertical: spacing.md },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  photo: { width: 56, height: 56, borderRadius: radii.thumbnail },
});
