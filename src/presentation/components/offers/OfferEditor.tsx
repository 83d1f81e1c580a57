import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { suggestAppointmentKind } from '../../../domain/appointmentKind';
import { generateId } from '../../../domain/id';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { getDurationMin } from '../../../domain/WallClock';
import { useForm } from '../../hooks/useForm';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { useCreateSlotOfferMutation } from '../../queries/slotOffers';
import { useFreeSlotsQuery } from '../../queries/slots';
import { showToast } from '../../store/toastStore';
import {
  createPricingSchema,
  getPricingValues,
  type PricingValues,
  toPricing,
} from '../../validation/pricingForm';
import { AppointmentKindField } from '../appointments/AppointmentKindField';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DurationPicker } from '../common/DurationPicker';
import { Header } from '../common/Header';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { PricingFields } from '../deposits/PricingFields';
import { SlotDayList } from './SlotDayList';

interface Props {
  title: string;
  request: Schema<'BookingRequest'>;
  /** The appointment that a pick moves. */
  appointment?: Schema<'Appointment'>;
}

/** The server ignores a repeated ID, so only an unchanged `input` keeps the ID of `lastAttempt`. */
function assignOfferId(
  input: Schema<'SlotOfferInput'>,
  lastAttempt: Schema<'SlotOfferInput'> | undefined,
): Schema<'SlotOfferInput'> {
  const retry = { ...input, id: lastAttempt?.id };
  return hashKey([retry]) === hashKey([lastAttempt])
    ? retry
    : { ...input, id: generateId() };
}

export function OfferEditor({ title, request, appointment }: Props) {
  const navigation = useNavigation();
  const clock = useWallClock();
  const { billing } = request;
  const name = getFirstName(request.clientName);

  const [durationMin, setDurationMin] = useState(
    appointment
      ? getDurationMin(appointment.startAt, appointment.endAt)
      : request.suggestedDurationMin,
  );
  const slotsQuery = useFreeSlotsQuery({
    durationMin,
    requestId: request.id,
    appointmentId: appointment?.id,
  });
  const selection = useSlotSelection(slotsQuery.data);
  const { selectedStarts } = selection;
  const createOffer = useCreateSlotOfferMutation(request.id);

  const isReplacingOffer =
    request.openOffer && request.openOffer.id !== createOffer.variables?.id;
  const form = useForm<PricingValues & { kind: Schema<'AppointmentKind'> }>({
    initialValues: {
      ...getPricingValues(billing),
      kind: appointment?.kind ?? suggestAppointmentKind(request),
    },
    validationSchema: createPricingSchema(billing.currency),
    onSubmit: sendOffer,
  });
  const guard = useUnsavedChangesGuard(form.dirty);

  async function sendOffer(): Promise<void> {
    const input = {
      starts: selectedStarts,
      durationMin,
      kind: form.values.kind,
      appointmentId: appointment?.id,
      pricing: form.dirty
        ? toPricing(form.values, billing.currency)
        : undefined,
    };
    await createOffer.mutateAsync(assignOfferId(input, createOffer.variables));
    showToast(t('requests.offer.sent', { name }));
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={`${request.clientName} · ${formatTimezone(clock.timezone)}`}
        />
      }
      footer={
        <>
          <AppText variant="secondary" numberOfLines={1} style={styles.term}>
            {t('requests.offer.term', { name })}
          </AppText>
          <Button
            label={t('requests.offer.send', { count: selectedStarts.length })}
            icon={Send}
            isBusy={form.isSubmitting}
            isDisabled={selectedStarts.length === 0}
            needsConnection
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <SlotDayList
          slotsQuery={slotsQuery}
          durationMin={durationMin}
          selection={selection}
        >
          {appointment && (
            <Notice
              message={t('requests.offer.rescheduleNotice', {
                name,
                time: clock.formatDateTime(appointment.startAt),
              })}
            />
          )}
          {isReplacingOffer && (
            <Notice message={t('requests.offer.replaceNotice', { name })} />
          )}
          {!appointment && request.status === 'confirmed' && (
            <AppointmentKindField />
          )}
          <DurationPicker value={durationMin} onChange={setDurationMin} />
          {!appointment && <PricingFields currency={billing.currency} />}
        </SlotDayList>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  term: { textAlign: 'center' },
});
