import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../test/factories/account';
import { buildFieldRefusal } from '../../../../test/factories/refusal';
import { fillField, pressButton } from '../../../../test/formActions';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { PasswordScreen } from './PasswordScreen';

const REFUSAL_MESSAGE = 'That isn’t your current password.';

const app = setUpTestApp();

async function enterNewPassword(
  isCurrentPasswordRequired: boolean,
): Promise<void> {
  app.server.stub(
    'get',
    '/account',
    buildAccount({ isCurrentPasswordRequired }),
  );
  app.renderScreen('Password', PasswordScreen);
  await fillField('New password', 'another horse');
}

function stubRefusal(): void {
  app.server.stub(
    'put',
    '/account/password',
    buildFieldRefusal('currentPassword', REFUSAL_MESSAGE),
  );
}

it('sets a password without the current one after a magic link', async () => {
  app.server.stub('put', '/account/password', buildAccount());
  await enterNewPassword(false);

  await pressButton('Save');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  const [call] = app.server.listCalls('put', '/account/password');
  expect(call?.body).toEqual({ newPassword: 'another horse' });
});

it('shows an incorrect current password under its field', async () => {
  stubRefusal();
  await enterNewPassword(true);
  await fillField('Current password', 'incorrect');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(REFUSAL_MESSAGE);
});

it('asks for the current password once the server requires it again', async () => {
  await enterNewPassword(false);
  stubRefusal();
  app.server.stub('get', '/account', buildAccount());

  await pressButton('Save');

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});
