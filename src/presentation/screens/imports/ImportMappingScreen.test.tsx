import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildImportFile,
  buildImportReport,
} from '../../../../test/factories/imports';
import { setUpTestApp } from '../../../../test/TestApp';
import { ImportMappingScreen } from './ImportMappingScreen';

const app = setUpTestApp();

beforeEach(async () => {
  app.renderScreen('ImportMapping', ImportMappingScreen, {
    file: buildImportFile(),
    fileName: 'clients.csv',
  });
  await screen.findByText('2 rows · clients.csv');
});

it('shows the suggested field and the samples of a column', () => {
  expect(screen.getByRole('button', { name: 'Client' })).toHaveTextContent(
    /Full name.*Maya Okafor · Jonas Weber/,
  );
});

it('previews the changed mapping', async () => {
  app.server.stub('post', '/imports/{id}/preview', buildImportReport());
  fireEvent.press(screen.getByText('Upfront'));
  fireEvent.press(await screen.findByText('Deposit paid'));

  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  await waitFor(() =>
    expect(
      app.server.listCalls('post', '/imports/{id}/preview')[0]?.body,
    ).toEqual({ fields: ['name', 'deposit'] }),
  );
});

it.each([
  ['ImportDateOrder', { ambiguousDate: '07/08/2027' }],
  ['ImportCallingCode', { nationalPhoneNumber: '0151 12345678' }],
  ['ImportPreview', {}],
])('continues to %s for a report with %j', async (expected, overrides) => {
  app.server.stub(
    'post',
    '/imports/{id}/preview',
    buildImportReport(overrides),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() =>
    expect(app.navigations).toMatchObject([{ name: expected }]),
  );
});
