import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { FieldFrame } from './FieldFrame';
import type { Option } from './OptionSheet';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  error?: string;
  isDisabled?: boolean;
}

/** A labelled choice of one among a few options. */
export function ChipPicker<Value>({
  label,
  options,
  value,
  onChange,
  error,
  isDisabled,
}: Props<Value>) {
  return (
    <FieldFrame label={label} error={error}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
