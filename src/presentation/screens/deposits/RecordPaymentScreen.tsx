import { useState } from 'react';
import { generateId } from '../../../domain/id';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { PaymentFields } from '../../components/deposits/PaymentFields';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useRecordPaymentMutation } from '../../queries/billing';
import { useRequestQuery } from '../../queries/request';
import {
  createPaymentSchema,
  getDefaultAmount,
  type PaymentValues,
  toPaymentInput,
} from '../../validation/paymentForm';

export function RecordPaymentScreen({ route }: RouteProps<'RecordPayment'>) {
  const { requestId, kind } = route.params;
  const [paymentId] = useState(generateId);
  const query = useRequestQuery(requestId);
  const recordPayment = useRecordPaymentMutation(requestId);
  const title = t(
    query.data?.billing.paidMinor
      ? 'deposits.billing.recordEntry'
      : 'deposits.billing.recordPayment',
  );

  async function savePayment(
    values: PaymentValues,
    { currency }: Schema<'Billing'>,
  ): Promise<string> {
    const input = toPaymentInput(values, currency);
    await recordPayment.mutateAsync({ ...input, id: paymentId });
    return t(`deposits.payment.recorded.${input.kind}`, {
      amount: formatMoney(input.amountMinor, currency),
    });
  }

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {({ billing, clientName }) => (
        <EditorScreen
          title={title}
          subtitle={clientName}
          initialValues={{
            kind,
            amount: getDefaultAmount(billing, kind),
            note: '',
          }}
          validationSchema={createPaymentSchema(billing)}
          onSave={values => savePayment(values, billing)}
        >
          {() => <PaymentFields billing={billing} clientName={clientName} />}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}
