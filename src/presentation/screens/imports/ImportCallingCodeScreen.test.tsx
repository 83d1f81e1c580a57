import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildImportDraft,
  buildImportReport,
} from '../../../../test/factories/imports';
import { setUpTestApp } from '../../../../test/TestApp';
import { ImportCallingCodeScreen } from './ImportCallingCodeScreen';

const app = setUpTestApp();

async function submitCallingCode(text: string) {
  app.server.stub('post', '/imports/{id}/preview', buildImportReport());
  app.renderScreen('ImportCallingCode', ImportCallingCodeScreen, {
    draft: buildImportDraft(),
    cell: '0151 12345678',
  });
  fireEvent.changeText(await screen.findByLabelText('Country code'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it.each(['49', '+49', ' 0049 '])(
  'reads "%s" as calling code 49',
  async text => {
    await submitCallingCode(text);

    await waitFor(() =>
      expect(app.navigations).toMatchObject([
        { params: { draft: { callingCode: 49 } } },
      ]),
    );
  },
);

it.each(['', '0', '0151', 'DE'])('refuses "%s"', async text => {
  await submitCallingCode(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a country code, such as +44.',
  );
});
