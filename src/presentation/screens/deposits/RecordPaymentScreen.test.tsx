import { fireEvent, screen } from '@testing-library/react-native';
import { buildRequest } from '../../../../test/factories/booking';
import { buildPaidBilling } from '../../../../test/factories/payments';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { RecordPaymentScreen } from './RecordPaymentScreen';

const app = setUpTestApp();

/** Resolves with the amount input. */
function renderEditor(kind: Schema<'PaymentKind'>) {
  app.server.stub(
    'get',
    '/requests/{id}',
    buildRequest({ billing: buildPaidBilling() }),
  );
  app.renderScreen('RecordPayment', RecordPaymentScreen, {
    requestId: 'request-1',
    kind,
  });
  return screen.findByLabelText('Amount');
}

it('records the typed amount in minor units', async () => {
  app.server.stub('post', '/requests/{id}/payments', buildPaidBilling());
  fireEvent.changeText(await renderEditor('payment'), '150,50');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Cash');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('post', '/requests/{id}/payments')).toMatchObject(
    [{ body: { kind: 'payment', amountMinor: 15_050, note: 'Cash' } }],
  );
});

it('replaces the default amount when the kind changes', async () => {
  const amountInput = await renderEditor('payment');

  fireEvent.press(screen.getByRole('radio', { name: 'Refund' }));

  expect(amountInput).toHaveDisplayValue('100');
});

it('keeps a typed amount when the kind changes', async () => {
  const amountInput = await renderEditor('payment');
  fireEvent.changeText(amountInput, '30');

  fireEvent.press(screen.getByRole('radio', { name: 'Refund' }));

  expect(amountInput).toHaveDisplayValue('30');
});

it.each([
  ['', 'Enter an amount, such as 250.'],
  ['-5', 'Enter an amount, such as 250.'],
  ['0', 'Enter an amount above zero.'],
  ['100.01', 'That’s more than the €100 you hold.'],
])('refuses a refund of "%s"', async (amount, expected) => {
  fireEvent.changeText(await renderEditor('refund'), amount);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});
