import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/formActions';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { SignInScreen } from './SignInScreen';

const app = setUpTestApp();

beforeEach(async () => {
  app.renderScreen('SignIn', SignInScreen);
  await fillField('Email', ' artist@example.com ');
});

it('signs in with the trimmed address and the exact password', async () => {
  app.server.stub('post', '/auth/sign-in', {
    accessToken: 'new-access-token',
    refreshToken: 'new-refresh-token',
  });
  await fillField('Password', ' correct horse ');

  await pressButton('Sign in');

  await waitFor(() =>
    expect(app.tokenStorage.refreshToken).toBe('new-refresh-token'),
  );
  expect(app.server.listCalls('post', '/auth/sign-in')).toMatchObject([
    { body: { email: 'artist@example.com', password: ' correct horse ' } },
  ]);
});

it('shows refused credentials under the password', async () => {
  const detail = 'That email or password isn’t right.';
  app.server.stub(
    'post',
    '/auth/sign-in',
    new Refusal({ status: 401, code: 'invalid_credentials', detail }),
  );
  await fillField('Password', 'incorrect');

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(detail);
});

it('asks for a missing password', async () => {
  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter your password.',
  );
});

it('requests a magic link without a password', async () => {
  app.server.stub('post', '/auth/magic-link', undefined);

  await pressButton('Email me a sign-in link');

  await waitFor(() =>
    expect(app.navigations).toMatchObject([
      { name: 'MagicLinkCode', params: { email: 'artist@example.com' } },
    ]),
  );
});

it('asks only for the address before it requests a magic link', async () => {
  await fillField('Email', '');

  await pressButton('Email me a sign-in link');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter your email address.',
  );
});

it('reveals the password on request', async () => {
  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});
