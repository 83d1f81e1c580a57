import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, stubNewRequest } from '../../../test/app/appLifecycle';
import { buildAccount } from '../../../test/factories/account';
import {
  buildAppointment,
  buildRequest,
} from '../../../test/factories/booking';
import { buildNotificationPreferences } from '../../../test/factories/chat';
import { setUpTestApp } from '../../../test/TestApp';

const app = setUpTestApp();

it('asks for permission and then registers the installation', async () => {
  const { pushGateway } = app.services;
  pushGateway.getPermission.mockResolvedValue('undetermined');

  launchApp(app);

  await waitFor(() => expect(pushGateway.registerToken).toHaveBeenCalled());
  expect(pushGateway.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not ask for permission before onboarding', async () => {
  app.server.stub('get', '/account', buildAccount({ isOnboarded: false }));
  app.services.pushGateway.getPermission.mockResolvedValue('undetermined');

  launchApp(app);

  await screen.findAllByText(/time zone/i);
  expect(app.services.pushGateway.requestPermission).not.toHaveBeenCalled();
});

it('opens the request of the notification that launched the app', async () => {
  app.server.stub('get', '/requests/{id}', buildRequest());
  app.services.pushGateway.subscribeToTaps.mockImplementationOnce(listener => {
    listener({ id: 'appointment-1', requestId: 'request-1' });
    return jest.fn();
  });

  launchApp(app);

  expect(await screen.findByText('Open chat')).toBeOnTheScreen();
});

it('refreshes the lists in a background fetch', async () => {
  stubNewRequest(app, 'Maya Okafor');
  launchApp(app);
  await screen.findByText('Maya Okafor');
  stubNewRequest(app, 'Jonas Weber');

  await app.services.pushGateway.subscribeToBackgroundFetch.mock.lastCall?.[0]();

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

describe('appointment reminders', () => {
  function launchWithLeadTime(appointmentReminderMin: number): void {
    app.server.stub(
      'get',
      '/notification-preferences',
      buildNotificationPreferences({ appointmentReminderMin }),
    );
    launchApp(app);
  }

  beforeEach(() =>
    app.server.stub('get', '/appointments', {
      items: [
        buildAppointment({ id: 'imminent', startAt: '2027-06-01T07:30:00Z' }),
        buildAppointment({ id: 'completed', status: 'completed' }),
        buildAppointment({ placement: 'Sternum' }),
      ],
    }),
  );

  it('schedules one ahead of each appointment that is still to come', async () => {
    launchWithLeadTime(60);

    await waitFor(() =>
      expect(app.services.pushGateway.scheduleReminders).toHaveBeenCalledWith([
        {
          id: 'appointment-1',
          requestId: 'request-1',
          title: 'Maya Okafor at 10:00',
          body: 'Mon 7 Jun · Tattoo · Sternum',
          dueAt: '2027-06-07T07:00:00.000Z',
        },
      ]),
    );
  });

  it('schedules none when they are turned off', async () => {
    launchWithLeadTime(0);

    await waitFor(() =>
      expect(app.services.pushGateway.scheduleReminders).toHaveBeenCalledWith(
        [],
      ),
    );
  });
});
