import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPickedFile } from '../../../../test/factories/file';
import { buildImportFile } from '../../../../test/factories/imports';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { ImportScreen } from './ImportScreen';

const app = setUpTestApp();

async function pickFile(sizeBytes = 100) {
  app.services.documentPicker.pickSpreadsheet.mockResolvedValue(
    buildPickedFile({ name: 'clients.csv', sizeBytes }),
  );
  app.renderScreen('Import', ImportScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
}

it('opens the mapping of an uploaded file', async () => {
  app.server.stub('post', '/imports', buildImportFile());

  await pickFile();

  await waitFor(() =>
    expect(app.navigations).toMatchObject([
      {
        name: 'ImportMapping',
        params: { file: { id: 'file-1' }, fileName: 'clients.csv' },
      },
    ]),
  );
});

it('refuses a file over 10 MB', async () => {
  await pickFile(10 * 1024 * 1024 + 1);

  expect(
    await screen.findByText(/^clients.csv is over 10 MB/),
  ).toBeOnTheScreen();
});

it('shows why the server refused a file', async () => {
  const detail = 'This file has no rows to import.';
  app.server.stub(
    'post',
    '/imports',
    new Refusal({ status: 422, code: 'validation_failed', detail }),
  );

  await pickFile();

  expect(await screen.findByRole('alert')).toHaveTextContent(detail, {
    exact: false,
  });
});
