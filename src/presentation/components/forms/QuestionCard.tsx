import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { DraftQuestion, FormDraft } from '../../../domain/formDraft';
import { t } from '../../i18n';
import { describeQuestionType } from '../../i18n/questionText';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  draft: FormDraft;
  question: DraftQuestion;
  isDragging: boolean;
  onDragStart(): void;
  onMove(fromIndex: number, toIndex: number): void;
  onPress(): void;
}

export function QuestionCard({
  draft,
  question,
  isDragging,
  onDragStart,
  onMove,
  onPress,
}: Props) {
  const index = draft.questions.indexOf(question);
  const questionCount = draft.questions.length;
  const moveActions = [
    { name: 'moveUp', label: t('forms.editor.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('forms.editor.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < questionCount);
  const isMarkedCustom =
    draft.purpose === 'booking' && question.kind === 'custom';

  function runMoveAction(actionName: string): void {
    const action = moveActions.find(({ name }) => name === actionName);
    if (action) {
      onMove(index, action.toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('forms.editor.moved', {
          position: action.toIndex + 1,
          total: questionCount,
        }),
      );
    }
  }

  return (
    <Card style={[styles.card, isDragging && styles.dragging]}>
      {/* Screen readers move the question with the actions of the button beside the handle. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        aria-label={t('forms.editor.dragHandle', { label: question.label })}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon glyph={GripVertical} color="textSecondary" />
      </Touchable>
      <Touchable
        accessibilityActions={moveActions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={event =>
          runMoveAction(event.nativeEvent.actionName)
        }
        onPress={onPress}
        onLongPress={onDragStart}
        style={styles.content}
      >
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
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: 0,
  },
  dragging: {
    borderColor: colors.gold,
    backgroundColor: colors.raised,
    transform: [{ scale: 1.03 }],
  },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
