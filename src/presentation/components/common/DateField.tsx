import type { LocalDate } from '../../../domain/WallClock';
import { useWallClock } from '../../providers/profile';
import { DateSheet } from './DateSheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldFrameProps {
  value: LocalDate;
  min?: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateField({ value, min, onChange, ...frameProps }: Props) {
  const clock = useWallClock();
  return (
    <PickerField
      {...frameProps}
      valueText={clock.formatDate(value)}
      renderSheet={onClose => (
        <DateSheet
          title={frameProps.label}
          value={value}
          min={min}
          onSelect={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}
