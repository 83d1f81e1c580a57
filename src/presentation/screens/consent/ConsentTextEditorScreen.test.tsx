import { fireEvent, screen } from '@testing-library/react-native';
import { buildFormDraft } from '../../../../test/factories/form';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { useFormDraftStore } from '../../store/formDraftStore';
import { ConsentTextEditorScreen } from './ConsentTextEditorScreen';

const app = setUpTestApp();

async function submitText(text: string) {
  app.renderScreen('ConsentTextEditor', ConsentTextEditorScreen, {
    draft: buildFormDraft([], 'consent'),
  });
  fireEvent.changeText(
    await screen.findByLabelText('What clients agree to'),
    text,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it('stores the trimmed text in the draft', async () => {
  await submitText('I am over 18.\n');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(useFormDraftStore.getState().draftsByKey.consent?.text).toBe(
    'I am over 18.',
  );
});

it('refuses a blank text', async () => {
  await submitText(' ');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is required.',
  );
});
