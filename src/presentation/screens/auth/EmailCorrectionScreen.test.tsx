import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/factories/account';
import { fillField, pressButton } from '../../../../test/formActions';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { EmailCorrectionScreen } from './EmailCorrectionScreen';

const app = setUpTestApp();

it('saves the trimmed address and closes', async () => {
  app.server.stub('put', '/account/email', buildAccount());
  app.renderScreen('EmailCorrection', EmailCorrectionScreen, {
    email: 'artsit@example.com',
  });
  await fillField('Email', 'artist@example.com ');

  await pressButton('Save and send a code');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('put', '/account/email')).toMatchObject([
    { body: { email: 'artist@example.com' } },
  ]);
});
