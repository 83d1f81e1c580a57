import { useFormikContext } from 'formik';
import { addMinutes } from '../../../domain/WallClock';
import { DateTimeField } from '../common/DateTimeField';
import { DurationPicker } from '../common/DurationPicker';
import { DayPreview } from './DayPreview';

export interface AppointmentTimeValues {
  startAt: string;
  durationMin: number;
}

/** Edits `AppointmentTimeValues` in the surrounding form. `appointmentId` names the one being moved. */
export function AppointmentTimeFields({
  appointmentId,
}: {
  appointmentId?: string;
}) {
  const { values, errors, submitCount, setFieldValue } =
    useFormikContext<AppointmentTimeValues>();
  const { startAt, durationMin } = values;

  return (
    <>
      <DateTimeField
        value={startAt}
        error={submitCount > 0 ? errors.startAt : undefined}
        onChange={instant => setFieldValue('startAt', instant)}
      />
      <DurationPicker
        value={durationMin}
        onChange={value => setFieldValue('durationMin', value)}
      />
      <DayPreview
        period={{ startAt, endAt: addMinutes(startAt, durationMin) }}
        excludedId={appointmentId}
      />
    </>
  );
}
