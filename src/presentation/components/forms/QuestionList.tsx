import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import {
  type DraftQuestion,
  type FormDraft,
  moveQuestion,
} from '../../../domain/formDraft';
import { t } from '../../i18n';
import { storeFormDraft } from '../../store/formDraftStore';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { QuestionCard } from './QuestionCard';

/** The vertical travel that starts a drag. Without it, the list would take the iOS back swipe. */
const DRAG_ACTIVATION_DISTANCE = 8;

interface Props {
  draft: FormDraft;
  header: ReactNode;
}

/** The questions of a draft. A drag reorders them, and a press opens the editor of one. */
export function QuestionList({ draft, header }: Props) {
  const navigation = useNavigation();
  const listRef = useRef<FlatList<DraftQuestion>>(null);
  const questionCount = draft.questions.length;
  const previousCountRef = useRef(questionCount);

  function storeMove(fromIndex: number, toIndex: number): void {
    storeFormDraft(moveQuestion(draft, fromIndex, toIndex));
  }

  function scrollToAddedQuestion(): void {
    if (questionCount > previousCountRef.current) {
      // The list records the size of the new row after this layout event.
      requestAnimationFrame(() => listRef.current?.scrollToEnd());
    }
    previousCountRef.current = questionCount;
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={draft.questions}
      keyExtractor={question => question.key}
      initialNumToRender={questionCount}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({ from, to }) => storeMove(from, to)}
      containerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View
          key={questionCount}
          onLayout={scrollToAddedQuestion}
          style={styles.footer}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          title={t('forms.editor.emptyTitle')}
          message={t('forms.editor.emptyMessage')}
        />
      }
      renderItem={({ item, drag, isActive }) => (
        <QuestionCard
          draft={draft}
          question={item}
          isDragging={isActive}
          onDragStart={drag}
          onMove={storeMove}
          onPress={() =>
            navigation.navigate('QuestionEditor', { draft, question: item })
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  footer: { height: spacing.sm },
});
