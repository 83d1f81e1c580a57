import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { formatDepositTerm } from '../../i18n/depositText';
import { useProfile, useWallClock } from '../../providers/profile';
import { Button } from '../common/Button';
import { DateSheet } from '../common/DateSheet';
import { PickerField } from '../common/PickerField';

/** Edits `depositDueAt` of the surrounding form. A picked date stands for its last minute. */
export function DepositDueDateField() {
  const clock = useWallClock();
  const [{ value }, { initialValue }, { setValue }] =
    useField<string>('depositDueAt');
  const label = t('deposits.pricing.dueDate');
  const defaultTerm = t('deposits.term.afterBooking', {
    term: formatDepositTerm(useProfile().depositDueHours),
  });

  return (
    <View>
      <PickerField
        label={label}
        valueText={value ? clock.formatDateTime(value) : defaultTerm}
        renderSheet={onClose => (
          <DateSheet
            title={label}
            value={value ? clock.getDate(value) : clock.getToday()}
            min={clock.getToday()}
            onSelect={date =>
              setValue(clock.getInstant(date, MINUTES_PER_DAY - 1))
            }
            onClose={onClose}
          />
        )}
      />
      {value !== '' && initialValue === '' && (
        <Button
          label={t('deposits.pricing.useDefaultTerm', { term: defaultTerm })}
          variant="link"
          isCompact
          onPress={() => setValue('')}
          style={styles.resetButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-start' },
});
