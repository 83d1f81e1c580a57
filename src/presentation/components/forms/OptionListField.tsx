import { useField, useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../../../domain/question';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { controlStyles, themedInputProps } from '../common/controlStyles';
import { FieldFrame } from '../common/FieldFrame';
import { IconButton } from '../common/IconButton';

/** One input for each option of a choice question. The return key moves on, or adds an option. */
export function OptionListField({ name }: { name: string }) {
  const [{ value: options }, meta, { setValue }] = useField<string[]>(name);
  const { submitCount } = useFormikContext();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [focusedIndex, setFocusedIndex] = useState<number>();
  const [appendedIndex, setAppendedIndex] = useState<number>();
  const isFull = options.length >= MAX_OPTION_COUNT;

  function appendOption(): void {
    setAppendedIndex(options.length);
    setValue([...options, '']);
  }

  function replaceOption(index: number, replacements: string[]): void {
    setValue([
      ...options.slice(0, index),
      ...replacements,
      ...options.slice(index + 1),
    ]);
  }

  function focusNextOption(index: number): void {
    if (index < options.length - 1) {
      inputsRef.current[index + 1]?.focus();
    } else if (options[index] && !isFull) {
      appendOption();
    } else {
      inputsRef.current[index]?.blur();
    }
  }

  return (
    <View>
      <FieldFrame
        label={t('forms.options.label')}
        error={submitCount > 0 ? meta.error : undefined}
        hint={
          isFull
            ? t('forms.options.limit', { max: MAX_OPTION_COUNT })
            : undefined
        }
      >
        {options.map((option, index) => (
          <View
            key={index}
            style={[
              controlStyles.box,
              styles.option,
              index === focusedIndex && controlStyles.focused,
            ]}
          >
            <TextInput
              ref={input => {
                inputsRef.current[index] = input;
              }}
              {...themedInputProps}
              aria-label={t('forms.options.option', { position: index + 1 })}
              placeholder={t('forms.options.option', { position: index + 1 })}
              value={option}
              autoFocus={index === appendedIndex}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={text => replaceOption(index, [text])}
              onFocus={() => setFocusedIndex(index)}
              onBlur={() => setFocusedIndex(undefined)}
              onSubmitEditing={() => focusNextOption(index)}
              style={controlStyles.input}
            />
            {options.length > MIN_OPTION_COUNT && (
              <IconButton
                icon={X}
                label={t('forms.options.remove', { position: index + 1 })}
                variant="plain"
                onPress={() => replaceOption(index, [])}
              />
            )}
          </View>
        ))}
      </FieldFrame>
      {!isFull && (
        <Button
          label={t('forms.options.add')}
          icon={Plus}
          variant="link"
          isCompact
          onPress={appendOption}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingRight: 2 },
  addButton: { alignSelf: 'flex-start' },
});
