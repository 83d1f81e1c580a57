import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/formActions';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { MagicLinkCodeScreen } from './MagicLinkCodeScreen';

const VERIFY_PATH = '/auth/magic-link/verify';
const email = 'artist@example.com';

const app = setUpTestApp();

beforeEach(() => {
  app.renderScreen('MagicLinkCode', MagicLinkCodeScreen, { email });
});

it('submits a pasted code by itself, without its spaces', async () => {
  app.server.stub('post', VERIFY_PATH, {
    accessToken: 'new-access-token',
    refreshToken: 'new-refresh-token',
    wasPasswordRevoked: false,
  });

  await fillField('Six-digit code', ' 123 456');

  await waitFor(() =>
    expect(app.tokenStorage.refreshToken).toBe('new-refresh-token'),
  );
  expect(app.server.listCalls('post', VERIFY_PATH)).toMatchObject([
    { body: { email, code: '123456' } },
  ]);
});

it('refuses an incomplete code', async () => {
  await fillField('Six-digit code', '12345');

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter the six digits from the email.',
  );
});

it('shows an expired code under its field', async () => {
  const detail = 'That code has expired.';
  app.server.stub(
    'post',
    VERIFY_PATH,
    new Refusal({ status: 410, code: 'code_expired', detail }),
  );

  await fillField('Six-digit code', '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(detail);
});

it('sends a new code to the same address', async () => {
  app.server.stub('post', '/auth/magic-link', undefined);

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(app.server.listCalls('post', '/auth/magic-link')).toMatchObject([
    { body: { email } },
  ]);
});
