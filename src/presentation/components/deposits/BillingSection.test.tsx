import { fireEvent, screen } from '@testing-library/react-native';
import { buildRequest } from '../../../../test/factories/booking';
import {
  buildDueBilling,
  buildPaidBilling,
} from '../../../../test/factories/payments';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { BillingSection } from './BillingSection';

const app = setUpTestApp();

async function renderSection(overrides: Partial<Schema<'BookingRequest'>>) {
  const request = buildRequest({ status: 'confirmed', ...overrides });
  app.renderScreen('Tabs', () => <BillingSection request={request} />);
  await screen.findByText('Price and deposit');
}

it('is a single row while unused', async () => {
  await renderSection({});

  expect(screen.getByRole('button')).toHaveTextContent(/Not set/);
});

it.each([
  [32_000, 'Balance, €320'],
  [-2_050, 'Overpaid, €20.50'],
])('shows balanceMinor %d as "%s"', async (balanceMinor, expected) => {
  await renderSection({ billing: buildPaidBilling({ balanceMinor }) });

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

it.each([
  [{}, 'Due Thu 3 Jun, 09:00'],
  [{ depositState: 'overdue' }, 'Was due Thu 3 Jun, 09:00'],
  [
    { depositState: 'pending', depositDueAt: undefined },
    'Due 48 hours after booking',
  ],
  [{ depositOutstandingMinor: 4_000 }, /€40 still to pay/],
  [{ depositReportedAt: '2027-06-01T06:00:00Z' }, 'Maya says it’s paid'],
] as const)('describes a deposit with %j', async (overrides, expected) => {
  await renderSection({ billing: buildDueBilling(overrides) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('offers to refund the amount held for a cancelled request', async () => {
  await renderSection({ status: 'cancelled', billing: buildPaidBilling() });

  fireEvent.press(screen.getByRole('button', { name: 'Record refund' }));

  expect(app.navigations).toMatchObject([
    {
      name: 'RecordPayment',
      params: { requestId: 'request-1', kind: 'refund' },
    },
  ]);
});

it('shows no balance for a cancelled request', async () => {
  await renderSection({ status: 'cancelled', billing: buildPaidBilling() });

  expect(screen.queryByText('Balance')).toBeNull();
});

it('removes an entry after confirmation', async () => {
  app.server.stub('delete', '/payments/{id}', undefined);
  await renderSection({ billing: buildPaidBilling() });

  fireEvent.press(screen.getByText('+€100'));
  fireEvent.press(await screen.findByText('Remove entry'));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  await screen.findByText('Entry removed');
  expect(app.server.listCalls('delete', '/payments/{id}')).toMatchObject([
    { path: { id: 'payment-1' } },
  ]);
});
