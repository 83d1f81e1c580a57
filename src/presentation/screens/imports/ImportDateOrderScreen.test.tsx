import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildImportDraft,
  buildImportReport,
} from '../../../../test/factories/imports';
import { setUpTestApp } from '../../../../test/TestApp';
import { ImportDateOrderScreen } from './ImportDateOrderScreen';

const app = setUpTestApp();

beforeEach(async () => {
  app.renderScreen('ImportDateOrder', ImportDateOrderScreen, {
    draft: buildImportDraft(),
    cell: '07/08/2027',
  });
  await screen.findByText('Which day is 07/08/2027?');
});

it('assumes no order', () => {
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('continues with the order of the chosen reading', async () => {
  app.server.stub('post', '/imports/{id}/preview', buildImportReport());
  fireEvent.press(screen.getByText('8 July'));

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() =>
    expect(app.navigations).toMatchObject([
      { params: { draft: { dateOrder: 'monthFirst' } } },
    ]),
  );
});
