import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { PaymentSettingsScreen } from './PaymentSettingsScreen';

const app = setUpTestApp();

it('saves the instructions and the deposit term in hours', async () => {
  app.server.stub('patch', '/profile', buildProfile());
  app.renderScreen('PaymentSettings', PaymentSettingsScreen);
  fireEvent.changeText(
    await screen.findByLabelText('How clients pay you'),
    ' Cash at the studio ',
  );
  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('patch', '/profile')[0]?.body).toEqual({
    paymentInstructions: 'Cash at the studio',
    depositDueHours: 168,
  });
});
