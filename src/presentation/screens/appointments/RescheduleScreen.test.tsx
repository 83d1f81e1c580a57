import { fireEvent, screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../test/factories/booking';
import { buildBlock, stubSchedule } from '../../../../test/factories/schedule';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { RescheduleScreen } from './RescheduleScreen';

const app = setUpTestApp();
const appointment = buildAppointment();

beforeEach(async () => {
  stubSchedule(app.server, {
    appointments: [
      appointment,
      buildAppointment({
        id: 'appointment-2',
        clientName: 'Arjun Rao',
        startAt: '2027-06-07T12:00:00Z',
        endAt: '2027-06-07T13:00:00Z',
      }),
      buildAppointment({
        id: 'appointment-3',
        clientName: 'Priya Nair',
        startAt: '2027-06-07T17:00:00Z',
        endAt: '2027-06-07T18:00:00Z',
      }),
    ],
    blocks: [
      buildBlock({
        startAt: '2027-06-07T14:00:00Z',
        endAt: '2027-06-07T15:00:00Z',
      }),
    ],
  });
  app.renderScreen('Reschedule', RescheduleScreen, {
    appointment,
    isClientReachable: true,
  });
  await screen.findByText('Arjun Rao');
});

async function pickStart(time: string) {
  fireEvent.press(screen.getByLabelText('Start, 10:00'));
  fireEvent.press(await screen.findByLabelText(time));
}

it('keeps the duration when the start moves', async () => {
  app.server.stub('patch', '/appointments/{id}', appointment);
  await pickStart('11:00');

  fireEvent.press(screen.getByLabelText('Move appointment'));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('patch', '/appointments/{id}')).toMatchObject([
    {
      body: {
        startAt: '2027-06-07T09:00:00.000Z',
        endAt: '2027-06-07T11:00:00.000Z',
      },
    },
  ]);
});

it.each([
  ['13:00', /This overlaps Arjun Rao/],
  ['15:00', /You’ve blocked this time/],
  ['17:00', /outside your hours/],
])('warns about a start at %s', async (time, expected) => {
  await pickStart(time);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('counts every overlapped appointment', async () => {
  await pickStart('14:00');

  fireEvent.press(screen.getByLabelText('6 h'));

  expect(
    await screen.findByText(/This overlaps 2 appointments/),
  ).toBeOnTheScreen();
});

it('reports no overlap of the appointment with itself', () => {
  expect(screen.queryByText(/This overlaps/)).toBeNull();
});

it('rejects an unchanged time', async () => {
  fireEvent.press(screen.getByLabelText('Move appointment'));

  expect(
    await screen.findByText('Choose a new date, time or duration.'),
  ).toBeOnTheScreen();
});
