import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount, buildProfile } from '../../../../test/factories/account';
import { pressButton } from '../../../../test/formActions';
import { setUpTestApp } from '../../../../test/TestApp';
import { useConnectivityStore } from '../../store/connectivityStore';
import { SettingsScreen } from './SettingsScreen';

const app = setUpTestApp();

beforeEach(async () => {
  app.server.stub('get', '/account', buildAccount({ isEmailVerified: false }));
  app.renderScreen('Settings', SettingsScreen);
  await screen.findByText('artist@example.com');
});

it.each([
  [/^Email/, 'EmailVerification'],
  ['Notifications', 'NotificationSettings'],
  ['Calendar feed', 'CalendarFeed'],
  ['Import clients and bookings', 'Import'],
])('leads from the row %s to %s', async (rowName, expectedRoute) => {
  await pressButton(rowName);

  expect(app.navigations).toMatchObject([{ name: expectedRoute }]);
});

it('shows the version of the app', () => {
  expect(
    screen.getByText(`Needlebook ${app.services.appVersion}`),
  ).toBeOnTheScreen();
});

it('saves the clock format when it is picked', async () => {
  app.server.stub('patch', '/profile', buildProfile({ clockFormat: 'h12' }));
  await pressButton(/^Clock/);

  fireEvent.press(await screen.findByRole('radio', { name: /12-hour/ }));

  await screen.findByText('Clock saved');
  expect(app.server.listCalls('patch', '/profile')).toMatchObject([
    { body: { clockFormat: 'h12' } },
  ]);
});

it('disables export and deletion while offline', async () => {
  useConnectivityStore.setState({ hasNetwork: false });

  await screen.findByText('Offline');
  expect(screen.getByRole('button', { name: /^Export/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /deletion$/ })).toBeDisabled();
});
