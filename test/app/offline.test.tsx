import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildRequest } from '../factories/booking';
import { buildAnswer } from '../factories/requestContent';
import { buildAvailability } from '../factories/schedule';
import { pressByRole } from '../pressByRole';
import { setUpTestApp } from '../TestApp';
import {
  launchApp,
  stubNewRequest,
  waitForStoredText,
  waitForTabs,
} from './appLifecycle';

const PHOTO_URL = 'https://needlebook.example/media/fern.jpg';
const THUMBNAIL_URL = 'https://needlebook.example/media/fern-thumbnail.jpg';

const app = setUpTestApp();

function stubChat(clientName: string): void {
  app.server.stub('get', '/chats', {
    items: [
      {
        requestId: 'request-3',
        clientName,
        status: 'consultation',
        hasUnreadMessages: false,
        lastMessage: {
          body: 'See you soon',
          direction: 'in',
          kind: 'chat',
          state: 'received',
          hasImage: false,
          createdAt: '2027-05-31T08:00:00Z',
        },
      },
    ],
    nextCursor: null,
  });
}

function stubAppointmentToday(clientName: string): void {
  const appointment = buildAppointment({
    requestId: 'request-2',
    clientName,
    startAt: '2027-06-01T12:00:00Z',
    endAt: '2027-06-01T14:00:00Z',
  });
  app.server.stub('get', '/appointments', ({ query }) => ({
    items: (query.get('from') ?? '') < appointment.startAt ? [appointment] : [],
  }));
  app.server.stub('get', '/blocks', { items: [] });
  app.server.stub('get', '/availability', buildAvailability());
  app.server.stub(
    'get',
    '/requests/{id}',
    buildRequest({
      id: 'request-2',
      status: 'confirmed',
      appointments: [appointment],
      answers: [
        buildAnswer({ displayValue: 'A scar on the left wrist' }),
        buildAnswer({
          questionId: 'question-2',
          type: 'image',
          fileUrls: [PHOTO_URL],
          thumbnailUrls: [THUMBNAIL_URL],
        }),
      ],
    }),
  );
}

function reportNetwork(isConnected: boolean): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({
    type: NetInfoStateType.unknown,
    isConnected,
    isInternetReachable: null,
    details: null,
  });
}

/** Runs the app online until it has stored every one of `texts`, and quits it. */
async function populateCache(...texts: string[]): Promise<void> {
  launchApp(app);
  for (const text of texts) {
    await waitForStoredText(text);
  }
  screen.unmount();
}

function launchInAirplaneMode(): void {
  app.server.isDown = true;
  launchApp(app);
  reportNetwork(false);
}

beforeEach(() => stubNewRequest(app, 'Maya Okafor'));

it('opens signed in with the cached requests at a cold start in airplane mode', async () => {
  await populateCache('Maya Okafor');

  launchInAirplaneMode();

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('shows Chats offline although it was never opened', async () => {
  stubChat('Priya Nair');
  await populateCache('Priya Nair');
  launchInAirplaneMode();

  await pressByRole('tab', 'Chats');

  expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
});

it('opens an appointment from Calendar offline although neither was opened before', async () => {
  stubAppointmentToday('Jonas Weber');
  await populateCache('A scar on the left wrist', '"blocks"', '"availability"');
  launchInAirplaneMode();
  await pressByRole('tab', 'Calendar');

  fireEvent.press(await screen.findByText('Jonas Weber'));

  expect(await screen.findByText('A scar on the left wrist')).toBeOnTheScreen();
});

it('downloads the photos of an appointment in the coming week', async () => {
  stubAppointmentToday('Jonas Weber');

  launchApp(app);

  await waitFor(() =>
    expect(app.services.imageCache.prefetchImage.mock.calls).toEqual(
      expect.arrayContaining([[THUMBNAIL_URL], [PHOTO_URL]]),
    ),
  );
});

it('stores the scheduled sends of an appointment in the coming week', async () => {
  stubAppointmentToday('Jonas Weber');
  app.server.stub('get', '/appointments/{id}/scheduled-sends', { items: [] });

  await populateCache('"scheduledSends"');

  expect(
    app.server.listCalls('get', '/appointments/{id}/scheduled-sends'),
  ).toMatchObject([{ path: { id: 'appointment-1' } }]);
});

it('shows the cached list before any network answer', async () => {
  await populateCache('Maya Okafor');
  app.server.stub('post', '/auth/refresh', () => new Promise(() => {}));

  launchApp(app);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('refreshes the list by itself when the network returns', async () => {
  await populateCache('Maya Okafor');
  launchInAirplaneMode();
  await screen.findByText('Maya Okafor');
  stubNewRequest(app, 'Tom Lindqvist');

  app.server.isDown = false;
  reportNetwork(true);

  expect(await screen.findByText('Tom Lindqvist')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('stays signed in while the server does not answer, and loads once it does', async () => {
  app.server.isDown = true;
  launchApp(app);
  await screen.findByText('Offline');

  app.server.isDown = false;

  expect(await waitForTabs()).toBeOnTheScreen();
});
