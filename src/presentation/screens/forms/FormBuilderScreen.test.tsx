import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildFormDraft,
  buildFormVersion,
  buildQuestion,
  buildQuestions,
} from '../../../../test/factories/form';
import { pressButton } from '../../../../test/formActions';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { useConnectivityStore } from '../../store/connectivityStore';
import { storeFormDraft, useFormDraftStore } from '../../store/formDraftStore';
import { FormBuilderScreen } from './FormBuilderScreen';

const app = setUpTestApp();

const size = buildQuestion({
  kind: 'predefined',
  presetKey: 'size',
  label: 'Size in cm',
  type: 'number',
});
const budget = buildQuestion({ ...size, presetKey: 'budget', label: 'Budget' });
const coverUp = buildQuestion();

async function openBuilder(questions = [size, coverUp]) {
  app.server.stub('get', '/form-versions/current', buildFormVersion(questions));
  app.server.stub('get', '/predefined-questions', { items: [size, budget] });
  app.renderScreen('FormBuilder', FormBuilderScreen);
  await screen.findByText('Name and contact are always asked');
}

function moveSizeQuestion(actionName: 'moveUp' | 'moveDown'): void {
  fireEvent(
    screen.getByRole('button', { name: /^Size in cm/ }),
    'accessibilityAction',
    {
      nativeEvent: { actionName },
    },
  );
}

it('saves the order that an accessibility action has set', async () => {
  app.server.stub(
    'post',
    '/form-versions',
    buildFormVersion([coverUp, size], 2),
  );
  await openBuilder();
  moveSizeQuestion('moveDown');

  await pressButton('Save form');

  await screen.findByText(/^Form saved/);
  expect(app.server.listCalls('post', '/form-versions')[0]?.body).toEqual({
    questions: [coverUp, size],
  });
});

it('has nothing to save after a change is undone', async () => {
  await openBuilder();
  moveSizeQuestion('moveDown');

  moveSizeQuestion('moveUp');

  expect(screen.getByRole('button', { name: 'Save form' })).toBeDisabled();
});

it('adds a predefined question and stops offering it', async () => {
  await openBuilder([coverUp]);
  await pressButton('Add predefined');

  fireEvent.press(await screen.findByText('Budget'));

  expect(await screen.findByText('On your form')).toBeOnTheScreen();
  expect(
    useFormDraftStore.getState().draftsByKey.booking?.questions,
  ).toMatchObject([coverUp, budget]);
});

it('names the limit when a full form gets another question', async () => {
  await openBuilder(buildQuestions(50));

  fireEvent.press(screen.getByText('Add custom'));

  expect(
    await screen.findByText('A form can have up to 50 questions.'),
  ).toBeOnTheScreen();
  expect(app.navigations).toEqual([]);
});

it('keeps the draft when saving fails', async () => {
  await openBuilder();
  moveSizeQuestion('moveDown');
  app.server.isDown = true;

  await pressButton('Save form');

  await screen.findByText('Offline');
  expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
});

it('previews the unsaved draft', async () => {
  const draft = buildFormDraft([budget]);
  storeFormDraft(draft);
  await openBuilder();

  await pressButton('Preview');

  expect(app.navigations).toMatchObject([
    { name: 'FormPreview', params: { draft } },
  ]);
});

it('erases the draft when the artist discards it on leaving', async () => {
  await openBuilder();
  moveSizeQuestion('moveDown');
  await pressButton('Back');

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(useFormDraftStore.getState().draftsByKey.booking).toBeUndefined();
});

it('keeps the draft when the artist leaves while offline', async () => {
  await openBuilder();
  moveSizeQuestion('moveDown');
  useConnectivityStore.setState({ hasNetwork: false });
  await screen.findByText('Offline');

  await pressButton('Back');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(useFormDraftStore.getState().draftsByKey.booking).toMatchObject({
    questions: [coverUp, size],
  });
});
