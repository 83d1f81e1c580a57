import { useFormikContext } from 'formik';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface Props {
  index: number;
  faqCount: number;
  autoFocus: boolean;
  /** Called at each keystroke, so that correcting an error does not collapse the card. */
  onEdit(): void;
  onMove(targetIndex: number): void;
  onRemove(): void;
  onCollapse(): void;
}

export function FaqEditorCard({
  index,
  faqCount,
  autoFocus,
  onEdit,
  onMove,
  onRemove,
  onCollapse,
}: Props) {
  const { setFieldValue } = useFormikContext();
  const answerRef = useRef<TextInput>(null);

  const getFieldProps = (field: keyof Schema<'Faq'>) => {
    const name = `faqs.${index}.${field}`;
    return {
      name,
      label: t(`profile.faqs.${field}`),
      onChangeText(text: string) {
        onEdit();
        setFieldValue(name, text);
      },
    };
  };

  return (
    <Card style={styles.card}>
      <TextField
        {...getFieldProps('question')}
        placeholder={t('profile.faqs.questionPlaceholder')}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => answerRef.current?.focus()}
      />
      <TextField {...getFieldProps('answer')} ref={answerRef} multiline />
      <View style={styles.actions}>
        <IconButton
          icon={ArrowUp}
          label={t('profile.faqs.moveUp')}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('profile.faqs.moveDown')}
          isDisabled={index === faqCount - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={Trash}
          label={t('profile.faqs.remove')}
          onPress={onRemove}
        />
        <Button
          label={t('common.close')}
          variant="link"
          onPress={onCollapse}
          style={styles.collapseButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  collapseButton: { marginLeft: 'auto' },
});
