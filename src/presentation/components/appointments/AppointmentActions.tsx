import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useChangeAppointmentStatusMutation } from '../../queries/appointments';
import { requestConfirmation } from '../../store/confirmationStore';
import { showError, showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import type { Glyph } from '../common/Icon';
import { MenuSheet } from '../common/MenuSheet';

type Action = Schema<'AppointmentAction'>;

const ACTION_ICONS: Record<Action, Glyph> = {
  reschedule: CalendarClock,
  offerSlot: Send,
  complete: Check,
  cancel: CalendarX,
  markNoShow: UserX,
};

const STATUS_INPUTS = {
  completion: { to: 'completed' },
  noShow: { to: 'cancelled', isNoShow: true },
} as const;

interface Props {
  appointment: Schema<'Appointment'>;
  isClientReachable: boolean;
}

/** The most likely action of a scheduled appointment, and a menu of the other allowed ones. */
export function AppointmentActions({ appointment, isClientReachable }: Props) {
  const navigation = useNavigation();
  const clock = useWallClock();
  const changeStatus = useChangeAppointmentStatusMutation(appointment);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, requestId, clientName, allowedActions } = appointment;

  async function confirmStatusChange(change: keyof typeof STATUS_INPUTS) {
    const isConfirmed = await requestConfirmation({
      title: t(`appointments.${change}.title`, {
        name: getFirstName(clientName),
      }),
      message: t(`appointments.${change}.message`),
      confirmLabel: t(`appointments.${change}.confirm`),
      isDestructive: change === 'noShow',
    });
    if (isConfirmed) {
      // The callbacks of mutate would not run, because success unmounts this component.
      changeStatus
        .mutateAsync(STATUS_INPUTS[change])
        .then(() => showToast(t(`appointments.${change}.done`)), showError);
    }
  }

  const handlers: Record<Action, () => void> = {
    reschedule: () =>
      navigation.navigate('Reschedule', { appointment, isClientReachable }),
    offerSlot: () =>
      navigation.navigate('OfferSlot', { requestId, appointmentId: id }),
    complete: () => confirmStatusChange('completion'),
    cancel: () =>
      navigation.navigate('CancelAppointment', {
        appointment,
        isClientReachable,
      }),
    markNoShow: () => confirmStatusChange('noShow'),
  };
  // The server allows markNoShow once the appointment has started.
  const primaryAction = allowedActions.includes('markNoShow')
    ? 'complete'
    : allowedActions[0];
  if (!primaryAction) {
    return null;
  }

  return (
    <View style={styles.actions}>
      <Columns weights={[3, 2]}>
        <Button
          label={t(`appointments.actions.${primaryAction}`)}
          icon={ACTION_ICONS[primaryAction]}
          variant="secondary"
          isCompact
          isBusy={changeStatus.isPending}
          needsConnection
          onPress={handlers[primaryAction]}
        />
        <Button
          label={t('appointments.actions.more')}
          accessibilityLabel={t('appointments.actions.moreLabel')}
          icon={Ellipsis}
          variant="secondary"
          isCompact
          isDisabled={changeStatus.isPending}
          needsConnection
          onPress={() => setIsMenuOpen(true)}
        />
      </Columns>
      {isMenuOpen && (
        <MenuSheet
          title={clock.formatDateTime(appointment.startAt)}
          items={allowedActions
            .filter(action => action !== primaryAction)
            .map(action => ({
              title: t(`appointments.actions.${action}`),
              icon: ACTION_ICONS[action],
              isDestructive: action === 'cancel' || action === 'markNoShow',
              onPress: handlers[action],
            }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.md },
});
