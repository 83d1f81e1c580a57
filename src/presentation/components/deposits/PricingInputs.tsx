import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../i18n';
import { type PricingValues, toPricing } from '../../validation/pricingForm';
import { Columns } from '../common/Columns';
import { MoneyField } from '../common/MoneyField';
import { DepositDueDateField } from './DepositDueDateField';
import { PaymentInstructionsPrompt } from './PaymentInstructionsPrompt';

/** Edits the `PricingValues` of the surrounding form. */
export function PricingInputs({ currency }: { currency: string }) {
  const { values } = useFormikContext<PricingValues>();
  const depositRef = useRef<TextInput>(null);

  return (
    <>
      <Columns>
        <MoneyField
          name="price"
          label={t('deposits.pricing.price')}
          currency={currency}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => depositRef.current?.focus()}
        />
        <MoneyField
          ref={depositRef}
          name="deposit"
          label={t('deposits.pricing.deposit')}
          currency={currency}
          returnKeyType="done"
        />
      </Columns>
      {toPricing(values, currency).depositMinor ? (
        <>
          <DepositDueDateField />
          <PaymentInstructionsPrompt />
        </>
      ) : null}
    </>
  );
}
