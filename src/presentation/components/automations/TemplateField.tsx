import { useField } from 'formik';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  insertPlaceholder,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type TextSelection,
} from '../../../domain/messageText';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { TextField } from '../common/TextField';
import { LiveTemplatePreview } from './LiveTemplatePreview';

interface Props {
  /** The path of a string in the values of the surrounding form. */
  name: string;
  label: string;
  /** The placeholders that get a chip. Defaults to all. */
  placeholderNames?: readonly PlaceholderName[];
}

/** A message with chips that insert placeholders at the cursor, and its live preview. */
export function TemplateField({
  name,
  label,
  placeholderNames = PLACEHOLDER_NAMES,
}: Props) {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const selectionRef = useRef<TextSelection>(undefined);
  // The selection is controlled only after an insertion. Always controlled, it jumps on Android.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  const addPlaceholder = (placeholderName: PlaceholderName) => {
    const { template, cursorIndex } = insertPlaceholder(
      value,
      placeholderName,
      selectionRef.current,
    );
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setValue(template);
    setForcedSelection(selectionRef.current);
  };

  return (
    <View style={styles.field}>
      <TextField
        name={name}
        label={label}
        hint={t('automations.template.hint')}
        multiline
        selection={forcedSelection}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      <ChipRow style={styles.chips}>
        {placeholderNames.map(placeholderName => {
          const chipLabel = t(
            `automations.template.placeholder.${placeholderName}`,
          );
          return (
            <Chip
              key={placeholderName}
              label={chipLabel}
              accessibilityLabel={t('automations.template.insert', {
                name: chipLabel,
              })}
              onPress={() => addPlaceholder(placeholderName)}
            />
          );
        })}
      </ChipRow>
      <LiveTemplatePreview
        template={value}
        hasFieldError={error !== undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { marginBottom: spacing.sm },
});
