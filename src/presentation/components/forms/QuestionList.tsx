import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import type { DraftQuestion, FormDraft } from '../../../domain/formDraft';
import { moveItem } from '../../../domain/listOrder';
import { t } from '../../i18n';
import { storeFormDraft } from '../../store/formDraftStore';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { ReorderableCard } from '../common/ReorderableCard';
import { ReorderableList } from '../common/ReorderableList';
import { QuestionSummary } from './QuestionSummary';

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
    storeFormDraft({
      ...draft,
      questions: moveItem(draft.questions, fromIndex, toIndex),
    });
  }

  function scrollToAddedQuestion(): void {
    if (questionCount > previousCountRef.current) {
      // The list records the size of the new row after this layout event.
      requestAnimationFrame(() => listRef.current?.scrollToEnd());
    }
    previousCountRef.current = questionCount;
  }

  return (
    <ReorderableList
      ref={listRef}
      data={draft.questions}
      keyExtractor={question => question.key}
      initialNumToRender={questionCount}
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
        <ReorderableCard
          label={item.label}
          index={draft.questions.indexOf(item)}
          itemCount={questionCount}
          isDragging={isActive}
          onDragStart={drag}
          onMove={storeMove}
          onPress={() =>
            navigation.navigate('QuestionEditor', { draft, question: item })
          }
        >
          <QuestionSummary question={item} purpose={draft.purpose} />
        </ReorderableCard>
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
