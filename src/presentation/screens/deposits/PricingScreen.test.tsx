import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { buildRequest } from '../../../../test/factories/booking';
import { buildDueBilling } from '../../../../test/factories/payments';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { PricingScreen } from './PricingScreen';

const app = setUpTestApp();

async function enterDeposit() {
  app.server.stub('get', '/requests/{id}', buildRequest());
  app.renderScreen('Pricing', PricingScreen, { requestId: 'request-1' });
  fireEvent.changeText(await screen.findByLabelText('Deposit'), '100');
}

it('saves a picked due date as its last minute in the time zone of the artist', async () => {
  app.server.stub('put', '/requests/{id}/pricing', buildDueBilling());
  await enterDeposit();
  fireEvent.press(
    screen.getByRole('button', { name: 'Deposit due, 48 hours after booking' }),
  );
  fireEvent.press(await screen.findByText('10'));

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(
    app.server.listCalls('put', '/requests/{id}/pricing')[0]?.body,
  ).toEqual({ depositMinor: 10_000, depositDueAt: '2027-06-10T21:59:00.000Z' });
});

it('suggests payment instructions once a deposit is entered', async () => {
  await enterDeposit();

  fireEvent.press(screen.getByText('Add payment instructions'));

  expect(app.navigations).toMatchObject([{ name: 'PaymentSettings' }]);
});

it('omits the suggestion when the profile has payment instructions', async () => {
  app.server.stub(
    'get',
    '/profile',
    buildProfile({ paymentInstructions: 'Cash' }),
  );

  await enterDeposit();

  expect(screen.queryByText('Add payment instructions')).toBeNull();
});
