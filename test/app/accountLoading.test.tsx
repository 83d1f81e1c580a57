import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../factories/account';
import { Refusal } from '../StubServer';
import { setUpTestApp } from '../TestApp';
import { launchApp, waitForTabs } from './appLifecycle';

const app = setUpTestApp();

it('opens the tabs when a failed account load is retried', async () => {
  app.server.stub(
    'get',
    '/account',
    new Refusal({
      status: 503,
      code: 'unavailable',
      detail: 'Try again soon.',
    }),
  );
  launchApp(app);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.server.stub('get', '/account', buildAccount());

  fireEvent.press(retryButton);

  expect(await waitForTabs()).toBeOnTheScreen();
});

it('offers sign-out when the account is neither cached nor reachable', async () => {
  app.server.isDown = true;

  launchApp(app);

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeEnabled();
});
