import type { UseQueryResult } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import {
  createDraftQuestion,
  type FormDraft,
  upsertQuestion,
} from '../../../domain/formDraft';
import { generateId } from '../../../domain/id';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import {
  describeExceededLimit,
  describeQuestionType,
} from '../../i18n/questionText';
import { storeFormDraft } from '../../store/formDraftStore';
import { Icon } from '../common/Icon';
import { InlineQueryFallback } from '../common/InlineQueryFallback';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

function PredefinedQuestionRow({
  draft,
  question,
}: {
  draft: FormDraft;
  question: Schema<'QuestionInput'>;
}) {
  if (
    draft.questions.some(({ presetKey }) => presetKey === question.presetKey)
  ) {
    return (
      <ListRow
        title={question.label}
        subtitle={t('forms.library.added')}
        accessory={<Icon glyph={Check} color="textSecondary" />}
      />
    );
  }
  const refusal = describeExceededLimit(draft, question.type);
  return (
    <ListRow
      title={question.label}
      subtitle={refusal ?? describeQuestionType(question)}
      accessory={<Icon glyph={Plus} color="gold" />}
      isDisabled={refusal !== undefined}
      onPress={() =>
        storeFormDraft(
          upsertQuestion(draft, createDraftQuestion(question, generateId())),
        )
      }
    />
  );
}

interface Props {
  draft: FormDraft;
  query: UseQueryResult<Schema<'QuestionInput'>[]>;
  onClose(): void;
}

/** The question library. It stays open, so that several questions can be added. */
export function PredefinedQuestionSheet({ draft, query, onClose }: Props) {
  return (
    <Sheet title={t('forms.library.title')} onClose={onClose}>
      {() =>
        query.data ? (
          <View>
            {query.data.map(question => (
              <PredefinedQuestionRow
                key={question.presetKey}
                draft={draft}
                question={question}
              />
            ))}
          </View>
        ) : (
          <InlineQueryFallback query={query} />
        )
      }
    </Sheet>
  );
}
