import { screen } from '@testing-library/react-native';
import { buildFieldRefusal } from '../../../../test/factories/refusal';
import { fillField, pressButton } from '../../../../test/formActions';
import { setUpTestApp } from '../../../../test/TestApp';
import { SignUpScreen } from './SignUpScreen';

const app = setUpTestApp();

async function signUpWithPassword(password: string): Promise<void> {
  app.renderScreen('SignUp', SignUpScreen, { email: 'artist@example.com' });
  await fillField('Password', password);
  await pressButton('Create account');
}

it('refuses a password of seven characters', async () => {
  await signUpWithPassword('1234567');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use at least 8 characters.',
  );
});

it('shows a taken address under its field', async () => {
  app.server.stub(
    'post',
    '/auth/sign-up',
    buildFieldRefusal('email', 'Email in use'),
  );

  await signUpWithPassword('correct horse');

  expect(await screen.findByRole('alert')).toHaveTextContent('Email in use');
});
