import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { TextField, type TextFieldProps } from '../common/TextField';

/** A text field with chips that fill it. */
export function SuggestionField({
  suggestions,
  ...fieldProps
}: TextFieldProps & { suggestions: readonly string[] }) {
  const [{ value }, , { setValue }] = useField<string>(fieldProps.name);
  return (
    <View style={styles.field}>
      <TextField {...fieldProps} />
      <ChipRow>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            role="checkbox"
            label={suggestion}
            isSelected={suggestion === value}
            onPress={() => setValue(suggestion === value ? '' : suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
