import { View } from 'react-native';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A sheet in which one of a few dozen options at most is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <View role="radiogroup">
          {options.map(option => (
            <OptionRow
              key={option.label}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => {
                onSelect(option.value);
                close();
              }}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
