import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildDeposit,
  buildPaidBilling,
  buildPayment,
  buildPaymentTotal,
} from '../../../../test/factories/payments';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { useConnectivityStore } from '../../store/connectivityStore';
import { DepositsScreen } from './DepositsScreen';

const app = setUpTestApp();

beforeEach(() => {
  app.server.stub('get', '/payment-totals', {
    items: [
      buildPaymentTotal({ dueMinor: 10_000 }),
      buildPaymentTotal({ currency: 'GBP', dueMinor: 5_000 }),
    ],
  });
});

async function renderDeposits(deposit = buildDeposit()) {
  app.server.stub('get', '/deposits', { items: [deposit], nextCursor: null });
  app.renderScreen('Deposits', DepositsScreen);
  await screen.findByText(deposit.clientName);
}

it('keeps the totals of different currencies apart', async () => {
  await renderDeposits();

  expect(await screen.findByLabelText('Due, €100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Due, £50')).toBeOnTheScreen();
});

it('records the outstanding amount as received', async () => {
  app.server.stub('post', '/requests/{id}/payments', buildPaidBilling());
  await renderDeposits(buildDeposit({ outstandingMinor: 4_000 }));

  fireEvent.press(screen.getByRole('button', { name: 'Mark received' }));

  await screen.findByText('€40 received from Maya');
  expect(app.server.listCalls('post', '/requests/{id}/payments')).toMatchObject(
    [{ body: { kind: 'payment', amountMinor: 4_000 } }],
  );
});

it('repeats the payment ID after a failure', async () => {
  app.server.stub(
    'post',
    '/requests/{id}/payments',
    new Refusal({ status: 500, code: 'internal', detail: 'Try again.' }),
  );
  await renderDeposits();
  fireEvent.press(screen.getByRole('button', { name: 'Mark received' }));
  await screen.findByText('Try again.');
  app.server.stub('post', '/requests/{id}/payments', buildPaidBilling());

  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Mark received',
      disabled: false,
    }),
  );

  await screen.findByText('€100 received from Maya');
  const [firstCall, secondCall] = app.server.listCalls(
    'post',
    '/requests/{id}/payments',
  );
  expect(firstCall?.body).toHaveProperty('id');
  expect(secondCall?.body).toEqual(firstCall?.body);
});

it('disables Remind when the server allows no reminder', async () => {
  await renderDeposits(buildDeposit({ canRemind: false }));

  expect(screen.getByRole('button', { name: 'Remind' })).toBeDisabled();
});

it('offers no cancellation before the deposit is overdue', async () => {
  await renderDeposits();

  expect(screen.queryByText('Cancel booking')).toBeNull();
});

it.each(['Mark received', 'Remind', 'Cancel Maya’s booking'])(
  'disables %s while offline',
  async name => {
    await renderDeposits(buildDeposit({ depositState: 'overdue' }));

    act(() => useConnectivityStore.setState({ hasNetwork: false }));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('lists the ledger of the previous month', async () => {
  app.server.stub('get', '/payments', ({ query }) => ({
    items:
      query.get('month') === '2027-05'
        ? [buildPayment({ kind: 'refund' })]
        : [],
    nextCursor: null,
  }));
  await renderDeposits();
  fireEvent.press(screen.getByRole('tab', { name: 'By month' }));
  await screen.findByText('Nothing recorded in June');

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('−€100')).toBeOnTheScreen();
});
