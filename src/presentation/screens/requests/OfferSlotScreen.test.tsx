import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildRequest,
  buildSlotOffer,
} from '../../../../test/factories/booking';
import { pressByRole } from '../../../../test/pressByRole';
import { Refusal } from '../../../../test/StubServer';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { addMinutes, MINUTES_PER_DAY } from '../../../domain/WallClock';
import { OfferSlotScreen } from './OfferSlotScreen';

const OFFERS_PATH = '/requests/{id}/slot-offers';
const AT_10 = '2027-06-07T08:00:00Z';
const AT_11 = '2027-06-07T09:00:00Z';
const AT_12 = '2027-06-07T10:00:00Z';
const AT_13 = '2027-06-07T11:00:00Z';

const app = setUpTestApp();

function stubSlots(starts: string[], isInOpenOffer = false) {
  app.server.stub('get', '/slots', {
    items: starts.map(startAt => ({
      startAt,
      endAt: addMinutes(startAt, 120),
      isInOpenOffer,
    })),
  });
}

beforeEach(() => {
  stubSlots([AT_10, AT_11, AT_12, AT_13]);
  app.server.stub('post', OFFERS_PATH, buildSlotOffer());
});

function renderOffer(request = buildRequest(), appointmentId?: string) {
  app.server.stub('get', '/requests/{id}', request);
  app.renderScreen('OfferSlot', OfferSlotScreen, {
    requestId: request.id,
    appointmentId,
  });
}

async function selectTimes(...times: string[]) {
  for (const time of times) {
    await pressByRole('checkbox', `Mon 7 Jun, ${time}`);
  }
}

async function sendAndReadBody() {
  await pressByRole('button', /^Send/);
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('post', OFFERS_PATH).at(-1)?.body;
}

it('sends the selected starts with the suggested duration', async () => {
  renderOffer();
  await selectTimes('12:00', '10:00');

  expect(await sendAndReadBody()).toEqual({
    id: expect.any(String),
    starts: [AT_10, AT_12],
    durationMin: 120,
    kind: 'tattoo',
  });
});

it('refuses a fourth slot', async () => {
  renderOffer();

  await selectTimes('10:00', '11:00', '12:00', '13:00');

  expect(screen.getByText(/You can offer up to 3 slots/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('drops a selected start that a longer duration does not fit', async () => {
  renderOffer();
  await selectTimes('10:00', '13:00');
  stubSlots([AT_10]);

  await pressByRole('radio', '6 h');

  expect(await sendAndReadBody()).toMatchObject({
    starts: [AT_10],
    durationMin: 360,
  });
});

it('drops a selected start that the server refuses as taken', async () => {
  app.server.stub(
    'post',
    OFFERS_PATH,
    new Refusal({ status: 409, code: 'slot_unavailable', detail: 'Taken.' }),
  );
  renderOffer();
  await selectTimes('10:00', '13:00');
  stubSlots([AT_13]);

  await pressByRole('button', 'Send 2 slots');

  expect(await screen.findByText('Send 1 slot')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  let firstOfferId: string;

  beforeEach(async () => {
    app.server.stub('post', OFFERS_PATH, ({ body }) => {
      firstOfferId = Object.assign(buildSlotOffer(), body).id;
      return new Refusal({ status: 504, code: 'timeout', detail: 'Too slow.' });
    });
    renderOffer();
    await selectTimes('10:00');
    await pressByRole('button', 'Send 1 slot');
    await screen.findByText('Too slow.');
    await screen.findByRole('button', { name: 'Send 1 slot', disabled: false });
    app.server.stub('post', OFFERS_PATH, buildSlotOffer());
  });

  it('repeats the same offer under the same ID', async () => {
    expect(await sendAndReadBody()).toHaveProperty('id', firstOfferId);
  });

  it('sends a changed offer under a new ID', async () => {
    await selectTimes('11:00');

    expect(await sendAndReadBody()).not.toHaveProperty('id', firstOfferId);
  });
});

it('sends the price and deposit in minor units', async () => {
  renderOffer();
  await selectTimes('10:00');
  await pressByRole('button', /Price and deposit/);
  fireEvent.changeText(screen.getByLabelText('Price'), '420');
  fireEvent.changeText(screen.getByLabelText('Deposit'), '99,50');

  expect(await sendAndReadBody()).toMatchObject({
    pricing: { priceMinor: 42000, depositMinor: 9950 },
  });
});

it('sends the kind of a further appointment', async () => {
  renderOffer(buildRequest({ status: 'confirmed' }));
  await pressByRole('radio', 'Touch-up');
  await selectTimes('10:00');

  expect(await sendAndReadBody()).toMatchObject({ kind: 'touchUp' });
});

it('defaults to a touch-up once every planned appointment is completed', async () => {
  renderOffer(
    buildRequest({
      status: 'confirmed',
      appointments: [buildAppointment({ status: 'completed' })],
    }),
  );

  expect(await screen.findByRole('radio', { name: 'Touch-up' })).toBeChecked();
});

it('offers new dates with the duration of the appointment', async () => {
  renderOffer(
    buildRequest({
      status: 'confirmed',
      appointments: [buildAppointment({ endAt: AT_13 })],
    }),
    'appointment-1',
  );
  await selectTimes('11:00');

  expect(await sendAndReadBody()).toMatchObject({
    appointmentId: 'appointment-1',
    durationMin: 180,
  });
});

it('marks a start that is in another open offer', async () => {
  stubSlots([AT_10], true);

  renderOffer();

  expect(
    await screen.findByLabelText(
      'Mon 7 Jun, 10:00, also offered to another client',
    ),
  ).toBeOnTheScreen();
});

it('captions a day with its appointments', async () => {
  stubSlots([AT_12]);
  app.server.stub('get', '/appointments', { items: [buildAppointment()] });

  renderOffer();

  expect(await screen.findByText('Booked until 12:00')).toBeOnTheScreen();
});

it('leads to Availability when no slot is free', async () => {
  stubSlots([]);
  renderOffer();

  await pressByRole('button', 'Edit availability');

  expect(app.navigations).toMatchObject([{ name: 'Availability' }]);
});

it('mounts only the first days of a 365-day horizon', async () => {
  stubSlots(
    Array.from({ length: 365 }, (_, index) =>
      addMinutes(AT_10, index * MINUTES_PER_DAY),
    ),
  );

  renderOffer();

  expect(await screen.findAllByRole('checkbox')).toHaveLength(5);
});
