import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildNotificationPreferences } from '../../../../test/factories/chat';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const PREFERENCES_PATH = '/notification-preferences';
const app = setUpTestApp();

async function openSettings(): Promise<void> {
  app.server.stub('get', PREFERENCES_PATH, buildNotificationPreferences());
  app.server.stub('put', PREFERENCES_PATH, ({ body }) =>
    Object.assign(buildNotificationPreferences(), body),
  );
  app.renderScreen('NotificationSettings', NotificationSettingsScreen);
  await screen.findByText('1 h before');
}

function waitForSave(expected: Partial<Schema<'NotificationPreferences'>>) {
  return waitFor(() =>
    expect(app.server.listCalls('put', PREFERENCES_PATH).at(-1)?.body).toEqual(
      buildNotificationPreferences(expected),
    ),
  );
}

it('mutes one kind after another', async () => {
  await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Replies' }));
  await screen.findByRole('switch', { checked: false });
  fireEvent.press(screen.getByRole('switch', { name: 'Healed photos' }));

  await waitForSave({ mutedKinds: ['reply', 'healedPhoto'] });
});

it('turns the email fallback off', async () => {
  await openSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Email what I miss' }));

  await waitForSave({ isEmailFallbackEnabled: false });
});

it('changes the reminder lead time', async () => {
  await openSettings();

  fireEvent.press(screen.getByText('Remind me'));
  fireEvent.press(await screen.findByText('30 min before'));

  await waitForSave({ appointmentReminderMin: 30 });
});

it('explains a denied permission and links to the system settings', async () => {
  app.services.pushGateway.getPermission.mockResolvedValue('denied');
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await openSettings();
  await screen.findByText('Notifications are off on this phone');

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});
