import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient } from '../../../../test/factories/booking';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { ClientEditorScreen } from './ClientEditorScreen';

const app = setUpTestApp();

beforeEach(() => {
  const client = buildClient({
    whatsappNumber: '+4915112345678',
    hasWhatsappConsent: true,
  });
  app.server.stub('get', '/clients/{id}', client);
  app.server.stub('patch', '/clients/{id}', client);
  app.renderScreen('ClientEditor', ClientEditorScreen, { clientId: client.id });
});

it('clears the consent when the number changes', async () => {
  fireEvent.changeText(
    await screen.findByLabelText('WhatsApp number'),
    '+4915187654321',
  );

  expect(screen.getByRole('switch')).not.toBeChecked();
});

it.each([
  ['WhatsApp number', 1],
  ['Name', 0],
])(
  'after a change to %s, shows %i warnings about sent links',
  async (label, expected) => {
    fireEvent.changeText(await screen.findByLabelText(label), '');

    expect(screen.queryAllByText(/already sent stop working/)).toHaveLength(
      expected,
    );
  },
);

it('saves the chosen channel', async () => {
  fireEvent.press(await screen.findByRole('radio', { name: 'WhatsApp' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('patch', '/clients/{id}')).toMatchObject([
    { body: { preferredChannel: 'whatsapp', hasWhatsappConsent: true } },
  ]);
});
