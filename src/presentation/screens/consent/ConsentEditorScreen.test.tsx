import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildConsentForm,
  buildFormDraft,
  buildQuestions,
} from '../../../../test/factories/form';
import { setUpTestApp } from '../../../../test/TestApp';
import { storeFormDraft } from '../../store/formDraftStore';
import { ConsentEditorScreen } from './ConsentEditorScreen';

const app = setUpTestApp();

it.each([true, false])(
  'saves the draft and leaves isEnabled %s',
  async isEnabled => {
    const expected = {
      isEnabled,
      text: 'I am over 18.',
      questions: buildQuestions(2),
    };
    app.server.stub('get', '/consent-form', buildConsentForm({ isEnabled }));
    app.server.stub('put', '/consent-form', { ...expected, version: 2 });
    storeFormDraft({
      ...buildFormDraft(expected.questions, 'consent'),
      text: expected.text,
    });
    app.renderScreen('ConsentEditor', ConsentEditorScreen);

    fireEvent.press(await screen.findByText('Save form'));

    await screen.findByText(/^Form saved/);
    expect(app.server.listCalls('put', '/consent-form')[0]?.body).toEqual(
      expected,
    );
  },
);
