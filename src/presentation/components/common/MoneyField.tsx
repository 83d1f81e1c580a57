import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

/** Holds an amount as typed. Pair it with `createMoneySchema` and `parseMoneyInput`. */
export function MoneyField({
  currency,
  ...fieldProps
}: TextFieldProps & { currency: string }) {
  return (
    <TextField
      keyboardType="decimal-pad"
      accessory={<AppText variant="secondary">{currency}</AppText>}
      {...fieldProps}
    />
  );
}
