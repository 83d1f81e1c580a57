import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { type Figure, FigureRow } from '../common/FigureRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { DepositStatus } from './DepositStatus';
import { PaymentInstructionsPrompt } from './PaymentInstructionsPrompt';
import { PaymentRow } from './PaymentRow';
import { SettlementActions } from './SettlementActions';

/** A closed request has no balance, because the client owes nothing more. */
function listFigures(billing: Schema<'Billing'>, isClosed: boolean): Figure[] {
  const { currency, priceMinor, paidMinor, balanceMinor } = billing;
  const figures: Figure[] = [
    {
      label: t('deposits.pricing.price'),
      ...(priceMinor === undefined
        ? { value: t('deposits.pricing.unset'), color: 'textSecondary' }
        : { value: formatMoney(priceMinor, currency) }),
    },
    {
      label: t('deposits.billing.paid'),
      value: formatMoney(paidMinor, currency),
    },
  ];
  if (balanceMinor !== undefined && !isClosed) {
    figures.push({
      label: t(`deposits.billing.${balanceMinor < 0 ? 'overpaid' : 'balance'}`),
      value: formatMoney(Math.abs(balanceMinor), currency),
      color: balanceMinor === 0 ? 'success' : 'gold',
    });
  }
  return figures;
}

/** The price, deposit and ledger of a request. Without any of them, it is a single row. */
export function BillingSection({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const navigation = useNavigation();
  const { id: requestId, billing, status } = request;
  const isClosed = status === 'declined' || status === 'cancelled';
  const hasDeposit = billing.depositState !== 'none';
  const openPricing = () => navigation.navigate('Pricing', { requestId });

  if (
    billing.priceMinor === undefined &&
    !hasDeposit &&
    billing.payments.length === 0
  ) {
    return isClosed ? null : (
      <ListGroup>
        <ListRow
          icon={Wallet}
          title={t('deposits.pricing.title')}
          value={t('deposits.pricing.unset')}
          needsConnection
          onPress={openPricing}
        />
      </ListGroup>
    );
  }

  return (
    <Section title={t('deposits.pricing.title')}>
      <ListGroup>
        <FigureRow figures={listFigures(billing, isClosed)} />
        {hasDeposit && <DepositStatus key={requestId} request={request} />}
        {billing.payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        {isClosed && billing.paidMinor > 0 ? (
          <SettlementActions request={request} />
        ) : (
          <ListRow
            icon={Plus}
            title={t(
              billing.paidMinor > 0
                ? 'deposits.billing.recordEntry'
                : 'deposits.billing.recordPayment',
            )}
            needsConnection
            onPress={() =>
              navigation.navigate('RecordPayment', {
                requestId,
                kind: 'payment',
              })
            }
          />
        )}
        {!isClosed && (
          <ListRow
            icon={Pencil}
            title={t('deposits.billing.edit')}
            needsConnection
            onPress={openPricing}
          />
        )}
      </ListGroup>
      {billing.depositOutstandingMinor > 0 && <PaymentInstructionsPrompt />}
    </Section>
  );
}
