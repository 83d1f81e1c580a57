import { fireEvent, screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../test/factories/booking';
import { buildBlock, stubSchedule } from '../../../../test/factories/schedule';
import { setUpTestApp } from '../../../../test/TestApp';
import { useConnectivityStore } from '../../store/connectivityStore';
import { CalendarScreen } from './CalendarScreen';

const app = setUpTestApp();

async function openMonday() {
  app.renderScreen('Tabs', CalendarScreen);
  fireEvent.press(await screen.findByLabelText(/^Monday 7 June/));
  await screen.findByText('Monday 7');
}

async function openAgenda() {
  app.renderScreen('Tabs', CalendarScreen);
  fireEvent.press(await screen.findByLabelText('Agenda'));
}

it('shows the booked share of the opening hours', async () => {
  stubSchedule(app.server, { appointments: [buildAppointment()] });

  await openMonday();

  expect(screen.getByText('2 of 8 hours booked')).toBeOnTheScreen();
});

it.each([
  [{ ordinal: 2, plannedAppointmentCount: 5 }, 'Sitting 2 of 5'],
  [{ placement: 'Ribs', sizeCm: 12 }, 'Ribs · 12 cm'],
  [{ kind: 'touchUp', ordinal: 0, plannedAppointmentCount: 5 }, 'Touch-up'],
  [{ consentState: 'signed' }, 'Ready'],
  [{ depositState: 'paid', consentState: 'unsigned' }, 'Consent due'],
  [{ depositState: 'due' }, 'Deposit due'],
  [{ consentState: 'answeredYes' }, 'Health note'],
  [{ consentState: 'underage' }, 'Under 18'],
  [{ status: 'cancelled', isNoShow: true }, 'No-show'],
] as const)(
  'labels an appointment with %j as "%s"',
  async (overrides, expected) => {
    stubSchedule(app.server, { appointments: [buildAppointment(overrides)] });

    await openMonday();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('does not show a signed client as ready while the deposit is due', async () => {
  stubSchedule(app.server, {
    appointments: [
      buildAppointment({ consentState: 'signed', depositState: 'due' }),
    ],
  });

  await openMonday();

  expect(screen.queryByText('Ready')).toBeNull();
});

it('opens the request on the pressed appointment', async () => {
  stubSchedule(app.server, { appointments: [buildAppointment()] });
  await openMonday();

  fireEvent.press(screen.getByText('Maya Okafor'));

  expect(app.navigations).toMatchObject([
    {
      name: 'RequestDetail',
      params: { requestId: 'request-1', appointmentId: 'appointment-1' },
    },
  ]);
});

it('offers to block an empty day', async () => {
  stubSchedule(app.server);
  await openMonday();

  fireEvent.press(screen.getByLabelText('Block time'));

  expect(app.navigations).toMatchObject([
    { name: 'BlockEditor', params: { date: '2027-06-07' } },
  ]);
});

it('requests one whole month for each month shown', async () => {
  stubSchedule(app.server);
  await openMonday();

  fireEvent.press(screen.getByLabelText('Next month'));

  await screen.findByText('Thursday 1');
  expect(
    app.server
      .listCalls('get', '/blocks')
      .map(({ query }) => query.get('from')),
  ).toEqual(['2027-05-31T22:00:00.000Z', '2027-06-30T22:00:00.000Z']);
});

it('loads the day on Retry after a failure', async () => {
  app.renderScreen('Tabs', CalendarScreen);
  const retryButton = await screen.findByLabelText('Retry');
  stubSchedule(app.server);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Nothing booked')).toBeOnTheScreen();
});

it('disables adding while offline', async () => {
  stubSchedule(app.server);
  await openMonday();

  useConnectivityStore.setState({ hasNetwork: false });

  await screen.findByText('Offline');
  expect(screen.getByLabelText('Add to calendar')).toBeDisabled();
});

it('lists a block of several days once in the agenda', async () => {
  stubSchedule(app.server, {
    blocks: [buildBlock({ endAt: '2027-06-09T22:00:00Z' })],
  });

  await openAgenda();

  expect(await screen.findAllByText('Mon 7 Jun to Wed 9 Jun')).toHaveLength(1);
});

it('extends the agenda by two months', async () => {
  stubSchedule(app.server);
  await openAgenda();

  fireEvent.press(await screen.findByLabelText('Show later months'));

  expect(await screen.findByText(/to the end of September/)).toBeOnTheScreen();
});
