import { fireEvent, screen } from '@testing-library/react-native';
import { object } from 'yup';
import { buildProfile } from '../../../../test/factories/account';
import { Refusal } from '../../../../test/StubServer';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { useUpdateProfileMutation } from '../../queries/profile';
import { createRequiredTextSchema } from '../../validation/fieldSchemas';
import { EditorScreen } from './EditorScreen';
import { TextField } from './TextField';

const app = setUpTestApp();

function CityScreen() {
  const updateProfile = useUpdateProfileMutation();
  return (
    <EditorScreen
      title="Studio"
      initialValues={{ city: 'Berlin' }}
      validationSchema={object({ city: createRequiredTextSchema(80) })}
      onSave={async values => {
        await updateProfile.mutateAsync(values);
        return 'City saved';
      }}
    >
      {() => <TextField name="city" label="City" />}
    </EditorScreen>
  );
}

async function enterCity(city: string) {
  app.renderScreen('ProfileEditor', CityScreen);
  fireEvent.changeText(await screen.findByLabelText('City'), city);
}

it('shows a validation error under its field', async () => {
  await enterCity(' ');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is required.',
  );
});

it('shows a field error from the server once', async () => {
  const errors = [{ field: 'city', message: 'Unknown city' }];
  app.server.stub(
    'patch',
    '/profile',
    new Refusal({
      status: 422,
      code: 'validation_failed',
      detail: 'Unknown city',
      errors,
    }),
  );
  await enterCity('Atlantis');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Unknown city');
  expect(screen.getAllByText('Unknown city')).toHaveLength(1);
});

it('keeps the typed text when saving fails', async () => {
  await enterCity('Leipzig');
  app.server.isDown = true;

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/We can’t reach Needlebook/);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Leipzig');
});

it('asks before leaving with unsaved changes', async () => {
  await enterCity('Leipzig');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without asking after a save', async () => {
  app.server.stub('patch', '/profile', buildProfile({ city: 'Leipzig' }));
  await enterCity('Leipzig');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});
