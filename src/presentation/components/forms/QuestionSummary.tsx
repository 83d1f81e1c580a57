import { StyleSheet, View } from 'react-native';
import type { DraftQuestion, FormPurpose } from '../../../domain/formDraft';
import { t } from '../../i18n';
import { describeQuestionType } from '../../i18n/questionText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

interface Props {
  question: DraftQuestion;
  purpose: FormPurpose;
}

/** The content of a row of `QuestionList`. */
export function QuestionSummary({ question, purpose }: Props) {
  // Every question of a consent form is custom.
  const isMarkedCustom = purpose === 'booking' && question.kind === 'custom';
  return (
    <>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{question.label}</AppText>
        <AppText variant="secondary">
          {describeQuestionType(question)}
          {isMarkedCustom && ` · ${t('forms.summary.custom')}`}
        </AppText>
      </View>
      {question.required && (
        <Badge label={t('forms.question.required')} tone="gold" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
