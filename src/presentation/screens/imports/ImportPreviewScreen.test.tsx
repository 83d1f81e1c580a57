import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildImportDraft,
  buildImportReport,
} from '../../../../test/factories/imports';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { ImportPreviewScreen } from './ImportPreviewScreen';

const app = setUpTestApp();

async function renderPreview(report = buildImportReport()) {
  app.server.stub('post', '/imports/{id}/commit', report);
  app.renderScreen('ImportPreview', ImportPreviewScreen, {
    draft: buildImportDraft(),
    report,
  });
  await screen.findByText('Preview');
}

/** Resolves with the body of the commit. */
async function commitImport() {
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('post', '/imports/{id}/commit')[0]?.body;
}

it('commits without reminders by default', async () => {
  await renderPreview();

  expect(await commitImport()).toEqual({
    fields: ['name', 'ignore'],
    sendReminders: false,
  });
});

it('commits with reminders when they are turned on', async () => {
  await renderPreview();

  fireEvent.press(screen.getByRole('switch'));

  expect(await commitImport()).toMatchObject({ sendReminders: true });
});

it('allows an import without new rows, which can still merge details', async () => {
  await renderPreview(
    buildImportReport({
      newClientCount: 0,
      newBookingCount: 0,
      duplicateRowCount: 2,
    }),
  );

  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

it('counts the errors that the report does not list', async () => {
  const errors = [2, 3, 4, 5].map(rowNumber => ({
    rowNumber,
    message: 'No name',
  }));
  await renderPreview(buildImportReport({ errors, errorCount: 10 }));

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  expect(screen.getByText('And 6 more.')).toBeOnTheScreen();
});
