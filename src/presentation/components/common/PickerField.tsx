import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { controlStyles } from './controlStyles';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends FieldFrameProps {
  valueText: string;
  renderSheet(onClose: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ valueText, renderSheet, ...frameProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldFrame {...frameProps}>
        <Touchable
          aria-label={`${frameProps.label}, ${valueText}`}
          onPress={() => setIsOpen(true)}
          style={[
            controlStyles.box,
            frameProps.error !== undefined && controlStyles.invalid,
          ]}
        >
          <AppText style={styles.value}>{valueText}</AppText>
          <Icon glyph={ChevronDown} color="textSecondary" size={18} />
        </Touchable>
      </FieldFrame>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
