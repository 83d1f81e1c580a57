import { fireEvent, screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../test/factories/booking';
import { pickSearchedOption, pressButton } from '../../../../test/formActions';
import { setUpTestApp } from '../../../../test/TestApp';
import { TimezoneScreen } from './TimezoneScreen';

const app = setUpTestApp();

beforeEach(async () => {
  app.server.stub('get', '/appointments', { items: [buildAppointment()] });
  app.renderScreen('Timezone', TimezoneScreen);
  await pressButton('Time zone, Berlin (GMT+2)');
});

it('lists the current time zone first', async () => {
  const [firstOption] = await screen.findAllByRole('radio');

  expect(firstOption).toHaveTextContent(/^Berlin/);
});

it('shows the next appointment in both time zones before saving', async () => {
  await pickSearchedOption('são paulo', /^Sao Paulo/);

  expect(await screen.findByText('Mon 7 Jun, 05:00')).toBeOnTheScreen();
  expect(screen.getByText('Mon 7 Jun, 10:00')).toBeOnTheScreen();
});

it.each([
  ['Portugal', /^Lisbon/, 'Lisbon (GMT+1)'],
  ['Mumbai', /^Kolkata/, 'Kolkata (GMT+5:30)'],
])('finds a time zone by the search %s', async (search, name, expected) => {
  await pickSearchedOption(search, name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('says when no time zone matches', async () => {
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Atlantis');

  expect(
    await screen.findByText('No results for “Atlantis”'),
  ).toBeOnTheScreen();
});
