import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Badge } from '../common/Badge';

const TONES = {
  pending: 'neutral',
  due: 'gold',
  overdue: 'danger',
  paid: 'success',
  refunded: 'neutral',
  forfeited: 'neutral',
} as const;

interface Props {
  state: Schema<'DepositState'>;
  /** Omits the word "Deposit", where the surrounding text has it. */
  isShort?: boolean;
}

export function DepositBadge({ state, isShort = false }: Props) {
  if (state === 'none') {
    return null;
  }
  return (
    <Badge
      label={t(`deposits.${isShort ? 'shortState' : 'state'}.${state}`)}
      tone={TONES[state]}
    />
  );
}
