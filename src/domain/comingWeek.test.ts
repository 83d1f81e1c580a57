import { buildAppointment } from '../../test/factories/booking';
import { listComingWeekRequestIds } from './comingWeek';
import { WallClock } from './WallClock';

const clock = new WallClock('Europe/Berlin', 'h24');

it('ends with the seventh day from today in the zone of the artist', () => {
  const appointments = [
    buildAppointment({ requestId: 'day-7', startAt: '2027-06-08T21:30:00Z' }),
    buildAppointment({ requestId: 'day-8', startAt: '2027-06-08T22:00:00Z' }),
  ];

  expect(listComingWeekRequestIds(appointments, clock)).toEqual(['day-7']);
});

it('omits a cancelled appointment', () => {
  const appointments = [buildAppointment({ status: 'cancelled' })];

  expect(listComingWeekRequestIds(appointments, clock)).toEqual([]);
});

it('lists a request with two appointments once', () => {
  const appointments = [buildAppointment(), buildAppointment({ id: 'second' })];

  expect(listComingWeekRequestIds(appointments, clock)).toEqual(['request-1']);
});
