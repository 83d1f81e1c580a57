import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '../../i18n';
import type { ManualBookingValues } from '../../validation/manualBookingForm';
import { Columns } from '../common/Columns';
import { NumberSheet } from '../common/NumberSheet';
import { PickerField } from '../common/PickerField';
import { TextField } from '../common/TextField';
import { createPlannedCountSetting } from './plannedCountSetting';

/** Edits the idea, placement and planned appointment count in the surrounding form. */
export function BookingDetailsFields() {
  const { values, setFieldValue } = useFormikContext<ManualBookingValues>();
  const placementRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        name="idea"
        label={t('appointments.newBooking.idea')}
        placeholder={t('appointments.newBooking.ideaPlaceholder')}
        isOptional
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => placementRef.current?.focus()}
      />
      <Columns weights={[3, 2]}>
        <TextField
          ref={placementRef}
          name="placement"
          label={t('appointments.newBooking.placement')}
          placeholder={t('appointments.newBooking.placementPlaceholder')}
          isOptional
          returnKeyType="done"
        />
        <PickerField
          label={t('appointments.newBooking.plannedCount')}
          valueText={String(values.plannedAppointmentCount)}
          renderSheet={onClose => (
            <NumberSheet
              setting={createPlannedCountSetting()}
              value={values.plannedAppointmentCount}
              onSelect={count =>
                setFieldValue('plannedAppointmentCount', count)
              }
              onClose={onClose}
            />
          )}
        />
      </Columns>
    </>
  );
}
