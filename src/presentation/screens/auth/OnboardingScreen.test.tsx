import { screen, waitFor } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { buildProfile } from '../../../../test/factories/account';
import { buildFieldRefusal } from '../../../../test/factories/refusal';
import { fillField, pressButton } from '../../../../test/formActions';
import { setUpTestApp } from '../../../../test/TestApp';
import { OnboardingScreen } from './OnboardingScreen';

const app = setUpTestApp();

beforeEach(async () => {
  jest.spyOn(moment.tz, 'guess').mockReturnValue('Europe/London');
  app.renderScreen('Onboarding', OnboardingScreen);
  await fillField('Display name', 'Ink Lab ');
});

it('submits the suggested handle, and the time zone and currency of the phone', async () => {
  app.server.stub('post', '/profile', buildProfile());

  await pressButton('Create my page');

  await waitFor(() =>
    expect(app.server.listCalls('post', '/profile')).toMatchObject([
      {
        body: {
          displayName: 'Ink Lab',
          handle: 'ink-lab',
          timezone: 'Europe/London',
          currency: 'GBP',
        },
      },
    ]),
  );
});

it('keeps a typed handle when the name changes', async () => {
  await fillField('Handle', 'moth');

  await fillField('Display name', 'Ink Lab Berlin');

  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('moth');
});

it('explains the characters that a handle allows', async () => {
  await fillField('Handle', 'ink.lab');

  await pressButton('Create my page');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 3 to 30 lowercase letters, digits and hyphens.',
  );
});

it('shows "Handle in use" under the handle', async () => {
  app.server.stub(
    'post',
    '/profile',
    buildFieldRefusal('handle', 'Handle in use'),
  );

  await pressButton('Create my page');

  expect(await screen.findByRole('alert')).toHaveTextContent('Handle in use');
});

it('signs out from its menu', async () => {
  await pressButton('More actions');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  await waitFor(() => expect(app.tokenStorage.refreshToken).toBeNull());
});
