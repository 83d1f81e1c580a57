import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient } from '../../../../test/factories/booking';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { ClientNotesScreen } from './ClientNotesScreen';

const app = setUpTestApp();

it('saves the notes and keeps the allergies', async () => {
  app.server.stub('get', '/clients/{id}', buildClient({ allergies: 'Latex' }));
  app.server.stub('patch', '/clients/{id}', buildClient());
  app.renderScreen('ClientNotes', ClientNotesScreen, { clientId: 'client-1' });
  fireEvent.changeText(
    await screen.findByLabelText('Private notes'),
    'Prefers mornings',
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('patch', '/clients/{id}')[0]?.body).toEqual({
    notes: 'Prefers mornings',
    allergies: 'Latex',
  });
});
