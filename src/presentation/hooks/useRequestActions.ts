import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Schema } from '../../domain/schema';
import type { Glyph } from '../components/common/Icon';
import { t } from '../i18n';
import { useChangeRequestStatusMutation } from '../queries/request';
import { useWithdrawOffer } from '../queries/slotOffers';
import { requestConfirmation } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';

/** A touch-up after completion is a new booking, so the server lists no action for it. */
export type RequestAction = Schema<'RequestAction'> | 'bookTouchUp';

/** In order of preference. */
const FORWARD_ACTIONS: Schema<'RequestAction'>[] = [
  'complete',
  'offerSlot',
  'confirm',
];

interface ActionControl {
  label: string;
  icon: Glyph;
  isDestructive?: boolean;
  onPress(): void;
}

function confirmCompletion(hasUpcomingAppointment: boolean): Promise<boolean> {
  return requestConfirmation({
    title: t('requests.completion.title'),
    message: hasUpcomingAppointment
      ? t('requests.completion.upcomingMessage')
      : t('requests.completion.message'),
    confirmLabel: t('requests.actions.complete'),
    cancelLabel: t('requests.completion.keep'),
    isDestructive: hasUpcomingAppointment,
  });
}

/** Returns the control of every request action. `allowedActions` says which ones apply. */
export function useRequestActions(request: Schema<'BookingRequest'>) {
  const { id: requestId, openOffer } = request;
  const navigation = useNavigation();
  const statusMutation = useChangeRequestStatusMutation(requestId);
  const withdrawal = useWithdrawOffer(requestId);
  const hasUpcomingAppointment = request.appointments.some(
    ({ status, startAt }) =>
      status === 'scheduled' && Date.parse(startAt) > Date.now(),
  );

  const changeStatus = (to: Schema<'RequestStatus'>) =>
    statusMutation.mutate(
      { to },
      { onSuccess: () => showToast(t(`requests.history.status.${to}`)) },
    );
  const openSetAppointment = () =>
    navigation.navigate('SetAppointment', { requestId });

  const controls: Record<RequestAction, ActionControl> = {
    moveToConsultation: {
      label: t('requests.actions.moveToConsultation'),
      icon: MessagesSquare,
      onPress: () => changeStatus('consultation'),
    },
    offerSlot: {
      label: openOffer
        ? t('requests.actions.offerOtherSlots')
        : t('requests.actions.offerSlot'),
      icon: CalendarPlus,
      onPress: () => navigation.navigate('OfferSlot', { requestId }),
    },
    withdrawOffer: {
      label: t('requests.actions.withdrawOffer'),
      icon: Undo2,
      onPress: () => openOffer && withdrawal.withdrawOffer(openOffer.id),
    },
    confirm: {
      label: t('requests.actions.confirm'),
      icon: CalendarCheck,
      onPress: openSetAppointment,
    },
    addAppointment: {
      label: t('requests.actions.addAppointment'),
      icon: Plus,
      onPress: openSetAppointment,
    },
    complete: {
      label: t('requests.actions.complete'),
      icon: CircleCheck,
      onPress: async () => {
        if (await confirmCompletion(hasUpcomingAppointment)) {
          changeStatus('completed');
        }
      },
    },
    bookTouchUp: {
      label: t('requests.actions.bookTouchUp'),
      icon: CalendarPlus,
      onPress: () =>
        navigation.navigate('NewBooking', {
          clientId: request.client.id,
          kind: 'touchUp',
        }),
    },
    decline: {
      label: t('requests.actions.decline'),
      icon: CircleX,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('CloseRequest', { requestId, to: 'declined' }),
    },
    cancel: {
      label: t('requests.actions.cancel'),
      icon: CalendarX,
      isDestructive: true,
      onPress: () =>
        navigation.navigate('CloseRequest', { requestId, to: 'cancelled' }),
    },
    sendMessage: {
      label: t('requests.actions.sendMessage'),
      icon: MessageCircle,
      onPress: () => navigation.navigate('Chat', { requestId }),
    },
  };

  const allowedActions: RequestAction[] =
    request.status === 'completed'
      ? [...request.allowedActions, 'bookTouchUp']
      : request.allowedActions;

  return {
    controls,
    allowedActions,
    /** The action that leads to the next stage. There is none while an offer is open or an appointment is upcoming. */
    primaryAction:
      hasUpcomingAppointment || openOffer
        ? undefined
        : FORWARD_ACTIONS.find(action => allowedActions.includes(action)),
    isBusy: statusMutation.isPending || withdrawal.isPending,
  };
}
