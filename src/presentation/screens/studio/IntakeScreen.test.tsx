import { fireEvent, screen } from '@testing-library/react-native';
import { buildIntake } from '../../../../test/factories/intake';
import { Refusal } from '../../../../test/StubServer';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { IntakeScreen } from './IntakeScreen';

const app = setUpTestApp();

async function selectMode(name: RegExp) {
  app.server.stub('get', '/intake', buildIntake({ waitlistCount: 14 }));
  app.server.stub('put', '/intake', buildIntake());
  app.renderScreen('Intake', IntakeScreen);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Returns the body that the server received. */
async function saveIntake() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('put', '/intake')[0]?.body;
}

it('shows the waitlist count', async () => {
  await selectMode(/^Open/);

  expect(screen.getByText('14 people on the waitlist')).toBeOnTheScreen();
});

it('closes the intake', async () => {
  await selectMode(/^Closed/);

  expect(await saveIntake()).toEqual({ mode: 'closed' });
});

it('schedules the intake on the wall clock of the artist', async () => {
  await selectMode(/^By dates/);

  expect(await saveIntake()).toEqual({
    mode: 'scheduled',
    intakeOpensAt: '2027-06-08T16:00:00.000Z',
    intakeClosesAt: '2027-06-15T16:00:00.000Z',
  });
});

it('requires one of the two dates', async () => {
  await selectMode(/^By dates/);

  fireEvent.press(screen.getByRole('switch', { name: 'Close on a date' }));

  expect(screen.getByRole('switch', { name: 'Open on a date' })).toBeDisabled();
});

it('shows the refusal of a date under its field', async () => {
  await selectMode(/^By dates/);
  const message = 'Choose a closing time after your books open.';
  app.server.stub(
    'put',
    '/intake',
    new Refusal({
      status: 422,
      code: 'validation_failed',
      detail: message,
      errors: [{ field: 'intakeClosesAt', message }],
    }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});
