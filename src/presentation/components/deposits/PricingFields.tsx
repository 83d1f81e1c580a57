import { useFormikContext } from 'formik';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { type PricingValues, toPricing } from '../../validation/pricingForm';
import { DisclosureRow } from '../common/DisclosureRow';
import { ListGroup } from '../common/ListGroup';
import { PricingInputs } from './PricingInputs';

function formatSummary(values: PricingValues, currency: string): string {
  const { priceMinor, depositMinor } = toPricing(values, currency);
  const deposit = depositMinor ? formatMoney(depositMinor, currency) : '';
  if (priceMinor === undefined) {
    return deposit
      ? t('deposits.pricing.depositAmount', { amount: deposit })
      : t('deposits.pricing.unset');
  }
  const price = formatMoney(priceMinor, currency);
  return deposit ? `${price} · ${deposit}` : price;
}

/** `PricingInputs` collapsed to one row, until it is pressed or a submit finds an error in it. */
export function PricingFields({ currency }: { currency: string }) {
  const { values, errors, submitCount } = useFormikContext<PricingValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && submitCount > 0 && (errors.price || errors.deposit)) {
    setIsExpanded(true);
  }

  return (
    <ListGroup>
      <DisclosureRow
        icon={Wallet}
        title={t('deposits.pricing.title')}
        value={isExpanded ? undefined : formatSummary(values, currency)}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.inputs}>
          <PricingInputs currency={currency} />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: spacing.md, paddingVertical: 14 },
});
