import { useField, useFormikContext } from 'formik';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { typography } from '../../theme';
import { controlStyles, themedInputProps } from './controlStyles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends
    Omit<FieldFrameProps, 'error'>,
    Omit<TextInputProps, 'value' | 'onFocus' | 'onBlur'> {
  /** The path of a string in the values of the surrounding `FormContent`. */
  name: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input bound to the surrounding form. Its error shows from the first submit on. */
export function TextField({
  name,
  label,
  hint,
  isOptional,
  accessory,
  style,
  ...inputProps
}: TextFieldProps) {
  const [field, meta, { setValue }] = useField<string>(name);
  const { submitCount } = useFormikContext();
  const [isFocused, setIsFocused] = useState(false);
  const error = submitCount > 0 ? meta.error : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          error !== undefined && controlStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          {...themedInputProps}
          onChangeText={text => setValue(text)}
          {...inputProps}
          value={field.value}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            controlStyles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
