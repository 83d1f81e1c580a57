import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { DateTimeField } from '../common/DateTimeField';
import { ListGroup } from '../common/ListGroup';
import { ToggleRow } from '../common/ToggleRow';

interface Props {
  name: 'intakeOpensAt' | 'intakeClosesAt';
  /** The value of the field when it is switched on. */
  defaultInstant: string;
  /** A schedule needs at least one of its two dates. */
  isRequired: boolean;
}

/** One optional date of a scheduled intake, bound to the surrounding form. */
export function IntakeDateCard({ name, defaultInstant, isRequired }: Props) {
  const clock = useWallClock();
  const [{ value }, { error }, { setValue }] = useField<string | undefined>(
    name,
  );

  return (
    <ListGroup>
      <ToggleRow
        title={t(`studio.intake.${name}.toggle`)}
        subtitle={
          value
            ? t(`studio.intake.${name}.set`, {
                timezone: formatTimezone(clock.timezone),
              })
            : t(`studio.intake.${name}.unset`)
        }
        value={value !== undefined}
        isDisabled={isRequired}
        onChange={isSet => setValue(isSet ? defaultInstant : undefined)}
      />
      {value !== undefined && (
        <View style={styles.fields}>
          <DateTimeField
            dateLabel={t(`studio.intake.${name}.date`)}
            timeLabel={t(`studio.intake.${name}.time`)}
            value={value}
            minDate={clock.getToday()}
            error={error}
            onChange={setValue}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: 14 },
});
