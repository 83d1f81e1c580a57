import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { NewClientScreen } from './NewClientScreen';

const app = setUpTestApp();

it('requires only a name', async () => {
  app.renderScreen('NewClient', NewClientScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is required.',
  );
});

it('shows a refused number under its field', async () => {
  const message = 'Add the country code.';
  app.server.stub(
    'post',
    '/clients',
    new Refusal({
      status: 422,
      code: 'validation_failed',
      detail: message,
      errors: [{ field: 'whatsappNumber', message }],
    }),
  );
  app.renderScreen('NewClient', NewClientScreen);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Maya Okafor');
  fireEvent.changeText(screen.getByLabelText('WhatsApp number'), '0151 1234');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('asks for no consent when WhatsApp is unavailable', async () => {
  app.server.stub(
    'get',
    '/profile',
    buildProfile({ isWhatsappAvailable: false }),
  );
  app.renderScreen('NewClient', NewClientScreen);

  fireEvent.changeText(
    await screen.findByLabelText('Phone number'),
    '+4915112345678',
  );

  expect(screen.queryByRole('switch')).toBeNull();
});
