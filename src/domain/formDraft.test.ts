import {
  buildFormDraft,
  buildQuestion,
  buildQuestions,
} from '../../test/factories/form';
import {
  createDraftQuestion,
  findExceededLimit,
  hasSameContent,
  upsertQuestion,
} from './formDraft';

it('ignores question keys when it compares drafts', () => {
  const rebuilt = upsertQuestion(
    buildFormDraft(),
    createDraftQuestion(buildQuestion(), 'another-key'),
  );

  expect(hasSameContent(rebuilt, buildFormDraft([buildQuestion()]))).toBe(true);
});

it('treats another order as other content', () => {
  const reversed = buildFormDraft(buildQuestions(2).reverse());

  expect(hasSameContent(reversed, buildFormDraft(buildQuestions(2)))).toBe(
    false,
  );
});

it('keeps the position of a replaced question', () => {
  const replacement = createDraftQuestion(
    buildQuestion({ label: 'Style' }),
    '1.0',
  );

  const actual = upsertQuestion(buildFormDraft(buildQuestions(2)), replacement);

  expect(actual.questions.map(({ label }) => label)).toEqual([
    'Style',
    'Question 2',
  ]);
});

it.each([
  [49, 'yesNo', undefined],
  [50, 'yesNo', { name: 'questionCount', max: 50 }],
  [4, 'image', undefined],
  [5, 'image', { name: 'imageQuestionCount', max: 5 }],
] as const)(
  'after %i questions of type %s, one more exceeds %j',
  (count, type, expected) => {
    const draft = buildFormDraft(buildQuestions(count, type));

    expect(findExceededLimit(draft, type)).toEqual(expected);
  },
);
