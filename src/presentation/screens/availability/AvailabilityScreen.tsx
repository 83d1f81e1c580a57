import type { Schema } from '../../../domain/schema';
import { DateOverridesField } from '../../components/availability/DateOverridesField';
import { NextSlotText } from '../../components/availability/NextSlotText';
import { SlotSettingsFields } from '../../components/availability/SlotSettingsFields';
import { WeeklyHoursField } from '../../components/availability/WeeklyHoursField';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import {
  useAvailabilityQuery,
  useUpdateAvailabilityMutation,
} from '../../queries/availability';

function AvailabilityEditor({
  availability,
}: {
  availability: Schema<'Availability'>;
}) {
  const clock = useWallClock();
  const updateAvailability = useUpdateAvailabilityMutation();
  // Past overrides are dropped, because they would count towards the server's limit.
  const dateOverrides = availability.dateOverrides.filter(
    ({ date }) => date >= clock.getToday(),
  );

  return (
    <EditorScreen
      title={t('availability.title')}
      subtitle={formatTimezone(clock.timezone)}
      initialValues={{ ...availability, dateOverrides }}
      onSave={async values => {
        await updateAvailability.mutateAsync(values);
        return t('availability.saved');
      }}
    >
      {form => (
        <>
          <WeeklyHoursField />
          <SlotSettingsFields />
          <NextSlotText hasUnsavedChanges={form.dirty} />
          <DateOverridesField />
        </>
      )}
    </EditorScreen>
  );
}

export function AvailabilityScreen() {
  return (
    <QueryScreen
      query={useAvailabilityQuery()}
      title={t('availability.title')}
      shape="fields"
    >
      {availability => <AvailabilityEditor availability={availability} />}
    </QueryScreen>
  );
}
