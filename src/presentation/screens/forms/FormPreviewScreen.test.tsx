import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { buildFormDraft, buildQuestion } from '../../../../test/factories/form';
import { setUpTestApp } from '../../../../test/TestApp';
import { FormPreviewScreen } from './FormPreviewScreen';

const app = setUpTestApp();

it('shows a multi choice question with the notes of the public form', async () => {
  const question = buildQuestion({
    label: 'Days',
    type: 'multiChoice',
    options: ['Monday', 'Friday'],
  });

  app.renderScreen('FormPreview', FormPreviewScreen, {
    draft: buildFormDraft([question]),
  });

  expect(
    await screen.findByText('Days optional · choose any'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('omits the channel choice when WhatsApp is not configured', async () => {
  app.server.stub(
    'get',
    '/profile',
    buildProfile({ isWhatsappAvailable: false }),
  );

  app.renderScreen('FormPreview', FormPreviewScreen, {
    draft: buildFormDraft(),
  });

  await screen.findByText('About you');
  expect(screen.queryByText('WhatsApp')).toBeNull();
});

it('shows the text of a consent draft', async () => {
  const draft = { ...buildFormDraft([], 'consent'), text: 'I am over 18.' };

  app.renderScreen('FormPreview', FormPreviewScreen, { draft });

  expect(await screen.findByText('I am over 18.')).toBeOnTheScreen();
});
