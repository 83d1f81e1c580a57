import { fireEvent, screen } from '@testing-library/react-native';
import { buildAvailability } from '../../../../test/factories/schedule';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { AvailabilityScreen } from './AvailabilityScreen';

const app = setUpTestApp();
const mondayRule = { weekday: 1, startMin: 600, endMin: 1080 };
const availability = buildAvailability({
  rules: [mondayRule, { ...mondayRule, weekday: 2 }],
  dateOverrides: [{ date: '2027-06-13', startMin: 720, endMin: 840 }],
});

beforeEach(() => {
  app.server.stub('get', '/availability', availability);
  app.server.stub('put', '/availability', availability);
  app.server.stub('get', '/slots', {
    items: [
      {
        startAt: '2027-06-07T08:00:00Z',
        endAt: '2027-06-07T09:00:00Z',
        isInOpenOffer: false,
      },
    ],
  });
  app.renderScreen('Availability', AvailabilityScreen);
});

/** Presses each labelled control and then Save, and returns the request body. */
async function saveAfterPressing(...labels: string[]) {
  for (const label of [...labels, 'Save']) {
    fireEvent.press(await screen.findByLabelText(label));
  }
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('put', '/availability')[0]?.body;
}

it('shows the next open slot', async () => {
  expect(await screen.findByText('Mon 7 Jun, 10:00')).toBeOnTheScreen();
});

it('removes the rule of a weekday that is turned off', async () => {
  expect(await saveAfterPressing('Tuesday')).toMatchObject({
    rules: [mondayRule],
  });
});

it('saves a closing time of midnight as minute 1440', async () => {
  const actual = await saveAfterPressing('Monday closes, 18:00', '00:00');

  expect(actual).toMatchObject({ rules: [{ endMin: 1440 }, { endMin: 1080 }] });
});

it('copies edited hours to every open day', async () => {
  const actual = await saveAfterPressing(
    'Monday opens, 10:00',
    '11:00',
    'Use 11:00–18:00 on every open day',
  );

  expect(actual).toMatchObject({
    rules: [{ startMin: 660 }, { startMin: 660 }],
  });
});

it('saves a notice between two presets', async () => {
  fireEvent.press(await screen.findByText('Minimum notice'));

  const actual = await saveAfterPressing('7 days', 'Decrease', 'Done');

  expect(actual).toMatchObject({ minNoticeDays: 6 });
});

it('removes a date override', async () => {
  expect(await saveAfterPressing('Remove Sun 13 Jun')).toMatchObject({
    dateOverrides: [],
  });
});
