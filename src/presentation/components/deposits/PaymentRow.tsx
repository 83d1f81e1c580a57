import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useDeletePaymentMutation } from '../../queries/billing';
import { requestConfirmation } from '../../store/confirmationStore';
import { showError, showToast } from '../../store/toastStore';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { type MenuItem, MenuSheet } from '../common/MenuSheet';

const APPEARANCES = {
  payment: { icon: ArrowDownLeft, color: 'success', sign: '+' },
  refund: { icon: Undo2, color: 'text', sign: '−' },
  forfeit: { icon: Lock, color: 'textSecondary', sign: '' },
} as const;

interface Props {
  payment: Schema<'Payment'>;
  /** Names the client and links to the request, in a ledger of several requests. */
  isClientShown?: boolean;
}

export const PaymentRow = memo(({ payment, isClientShown = false }: Props) => {
  const navigation = useNavigation();
  const clock = useWallClock();
  const deletePayment = useDeletePaymentMutation(payment);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { requestId, clientName = t('deposits.payment.erasedClient') } =
    payment;
  const { icon, color, sign } = APPEARANCES[payment.kind];
  const kindLabel = t(`deposits.payment.kind.${payment.kind}`);
  const amount = formatMoney(payment.amountMinor, payment.currency);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deposits.payment.removeTitle'),
      message: t('deposits.payment.removeMessage', { amount }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePayment
        .mutateAsync()
        .then(() => showToast(t('deposits.payment.removed')), showError);
    }
  }

  const menuItems: MenuItem[] = [
    {
      icon: Trash,
      title: t('deposits.payment.remove'),
      subtitle: t('deposits.payment.removeHint'),
      isDestructive: true,
      needsConnection: true,
      onPress: confirmDeletion,
    },
  ];
  if (isClientShown && requestId) {
    menuItems.unshift({
      icon: CalendarCheck,
      title: t('deposits.payment.openRequest'),
      onPress: () => navigation.navigate('RequestDetail', { requestId }),
    });
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={isClientShown ? clientName : kindLabel}
        subtitle={[
          isClientShown && kindLabel,
          clock.formatDate(payment.recordedAt),
          payment.note,
        ]
          .filter(Boolean)
          .join(' · ')}
        accessory={
          <AppText variant="bodyStrong" color={color}>
            {sign + amount}
          </AppText>
        }
        isDisabled={deletePayment.isPending || deletePayment.isSuccess}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={`${kindLabel} · ${amount}`}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
});
