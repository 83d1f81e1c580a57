import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildFormDraft,
  buildQuestion,
  buildQuestions,
} from '../../../../test/factories/form';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import type { DraftQuestion } from '../../../domain/formDraft';
import { useFormDraftStore } from '../../store/formDraftStore';
import { QuestionEditorScreen } from './QuestionEditorScreen';

const app = setUpTestApp();

async function openEditor(draft = buildFormDraft(), question?: DraftQuestion) {
  app.renderScreen('QuestionEditor', QuestionEditorScreen, { draft, question });
  await screen.findByLabelText('Question');
}

function enterChoiceQuestion(options: string[]): void {
  fireEvent.changeText(screen.getByLabelText('Question'), ' Which style? ');
  fireEvent.press(screen.getByRole('radio', { name: 'Single choice' }));
  options.forEach((option, index) => {
    const input = screen.getByPlaceholderText(`Option ${index + 1}`);
    fireEvent.changeText(input, option);
    fireEvent(input, 'submitEditing');
  });
}

async function waitForStoredQuestions() {
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return useFormDraftStore.getState().draftsByKey.booking?.questions;
}

it('adds a required choice question, with an option for each press of return', async () => {
  await openEditor();
  enterChoiceQuestion(['Fine line', 'Bold', 'Dotwork']);
  fireEvent.press(screen.getByRole('switch', { name: 'Required' }));

  fireEvent.press(screen.getByText('Add question'));

  expect(await waitForStoredQuestions()).toMatchObject([
    {
      kind: 'custom',
      label: 'Which style?',
      type: 'singleChoice',
      required: true,
      options: ['Fine line', 'Bold', 'Dotwork'],
    },
  ]);
});

it.each([
  ['Add at least 2 options.', ['Bold', ' ']],
  ['“bold” is listed twice.', ['Bold', 'bold']],
  ['Keep each option to 200 characters.', ['Bold', 'x'.repeat(201)]],
])('refuses invalid options with: %s', async (expected, options) => {
  await openEditor();
  enterChoiceQuestion(options);

  fireEvent.press(screen.getByText('Add question'));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('refuses a sixth image question', async () => {
  await openEditor(buildFormDraft(buildQuestions(5, 'image')));

  fireEvent.press(screen.getByRole('radio', { name: 'Image upload' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A form can have up to 5 image questions.',
  );
});

it('changes one of five image questions', async () => {
  const draft = buildFormDraft(buildQuestions(5, 'image'));
  await openEditor(draft, draft.questions[0]);
  fireEvent.changeText(screen.getByLabelText('Question'), 'The spot');

  fireEvent.press(screen.getByText('Done'));

  expect((await waitForStoredQuestions())?.[0]?.label).toBe('The spot');
});

it('offers no image type on a consent form', async () => {
  await openEditor(buildFormDraft([], 'consent'));

  expect(screen.queryByRole('radio', { name: 'Image upload' })).toBeNull();
});

it('offers no other type for a predefined question', async () => {
  const draft = buildFormDraft([
    buildQuestion({ kind: 'predefined', presetKey: 'firstTattoo' }),
  ]);

  await openEditor(draft, draft.questions[0]);

  expect(screen.queryByText('Type of answer')).toBeNull();
});

it('removes a question after confirmation', async () => {
  const draft = buildFormDraft(buildQuestions(2));
  await openEditor(draft, draft.questions[0]);
  fireEvent.press(screen.getByText('Remove question'));
  const dialog = await screen.findByLabelText('Remove this question?');

  fireEvent.press(within(dialog).getByText('Remove question'));

  expect(await waitForStoredQuestions()).toMatchObject([
    { label: 'Question 2' },
  ]);
});
