import DoorOpen from 'lucide-react-native/icons/door-open';
import moment from 'moment-timezone';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { generateId } from '../../../domain/id';
import { AppointmentKindField } from '../../components/appointments/AppointmentKindField';
import { AppointmentTimeFields } from '../../components/appointments/AppointmentTimeFields';
import { BookingClientFields } from '../../components/appointments/BookingClientFields';
import { BookingDetailsFields } from '../../components/appointments/BookingDetailsFields';
import { SuggestedStartLoader } from '../../components/appointments/SuggestedStartLoader';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EditorScreen } from '../../components/common/EditorScreen';
import { PricingFields } from '../../components/deposits/PricingFields';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import type { RouteProps } from '../../navigation/routes';
import { useProfile, useWallClock } from '../../providers/profile';
import { useCreateManualBookingMutation } from '../../queries/appointments';
import { sizes, spacing } from '../../theme';
import {
  createManualBookingSchema,
  getManualBookingValues,
  type ManualBookingValues,
  toManualBookingInput,
} from '../../validation/manualBookingForm';

const DEFAULT_DURATION_MIN = 120;
const WALK_IN_DURATION_MIN = 60;

function getCurrentMinute(): string {
  return moment.utc().startOf('minute').toISOString();
}

function GroupHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="barTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function BookingEditor({
  initialValues,
}: {
  initialValues: ManualBookingValues;
}) {
  const clock = useWallClock();
  const { currency } = useProfile();
  const [id] = useState(generateId);
  const createBooking = useCreateManualBookingMutation();

  return (
    <EditorScreen
      title={t('appointments.newBooking.title')}
      subtitle={formatTimezone(clock.timezone)}
      submitLabel={t('appointments.newBooking.submit')}
      initialValues={initialValues}
      validationSchema={createManualBookingSchema(currency)}
      onSave={async values => {
        await createBooking.mutateAsync({
          id,
          ...toManualBookingInput(values, currency),
        });
        return t('appointments.booked', {
          time: clock.formatDateTime(values.startAt),
        });
      }}
    >
      {form => (
        <>
          <BookingClientFields />
          <GroupHeading title={t('appointments.newBooking.when')}>
            <Button
              label={t('appointments.newBooking.walkIn')}
              icon={DoorOpen}
              variant="link"
              isCompact
              onPress={() => form.setFieldValue('startAt', getCurrentMinute())}
            />
          </GroupHeading>
          <AppointmentTimeFields />
          <GroupHeading title={t('appointments.newBooking.details')} />
          <AppointmentKindField />
          <BookingDetailsFields />
          <PricingFields currency={currency} />
        </>
      )}
    </EditorScreen>
  );
}

export function NewBookingScreen({ route }: RouteProps<'NewBooking'>) {
  const clock = useWallClock();
  const {
    clientId = '',
    date = clock.getToday(),
    kind = 'tattoo',
    isWalkIn,
  } = route.params;
  const renderEditor = (startAt: string, durationMin: number) => (
    <BookingEditor
      initialValues={getManualBookingValues({
        clientId,
        kind,
        startAt,
        durationMin,
      })}
    />
  );

  if (isWalkIn) {
    return renderEditor(getCurrentMinute(), WALK_IN_DURATION_MIN);
  }
  return (
    <SuggestedStartLoader
      title={t('appointments.newBooking.title')}
      date={date}
      durationMin={DEFAULT_DURATION_MIN}
    >
      {startAt => renderEditor(startAt, DEFAULT_DURATION_MIN)}
    </SuggestedStartLoader>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.md,
  },
});
