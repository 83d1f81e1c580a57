import Calendar from 'lucide-react-native/icons/calendar';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { controlStyles } from '../common/controlStyles';
import { Icon } from '../common/Icon';

interface Props {
  question: Omit<Schema<'QuestionInput'>, 'kind'>;
}

function Choices({
  options,
  isMultiple = false,
}: {
  options: string[];
  isMultiple?: boolean;
}) {
  const [selection, setSelection] = useState<string[]>([]);

  function toggleOption(option: string): void {
    if (selection.includes(option)) {
      setSelection(selection.filter(selected => selected !== option));
    } else {
      setSelection(isMultiple ? [...selection, option] : [option]);
    }
  }

  return (
    <ChipRow>
      {options.map((option, index) => (
        <Chip
          key={index}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option}
          isSelected={selection.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </ChipRow>
  );
}

function Control({ question: { type, options = [] } }: Props) {
  switch (type) {
    case 'shortText':
    case 'number':
      return <View style={controlStyles.box} />;
    case 'longText':
      return <View style={[controlStyles.box, styles.longText]} />;
    case 'singleChoice':
    case 'multiChoice':
      return <Choices options={options} isMultiple={type === 'multiChoice'} />;
    case 'yesNo':
      return (
        <Choices options={[t('forms.preview.yes'), t('forms.preview.no')]} />
      );
    case 'date':
      return (
        <View style={[controlStyles.box, styles.date]}>
          <AppText color="textSecondary">
            {t('forms.preview.datePlaceholder')}
          </AppText>
          <Icon glyph={Calendar} color="textSecondary" size={18} />
        </View>
      );
    case 'image':
      return (
        <Card variant="dashed" style={styles.image}>
          <Icon glyph={ImagePlus} color="gold" size={24} />
        </Card>
      );
  }
}

/** A question as the public pages draw it. It collects no answer. */
export function QuestionPreview({ question }: Props) {
  const { currency } = useProfile();
  const notes = [
    !question.required && t('common.optional'),
    question.type === 'image' && t('forms.preview.imageNote'),
    question.type === 'multiChoice' && t('forms.preview.multiChoiceNote'),
    question.presetKey === 'budget' &&
      t('forms.preview.currencyNote', { currency }),
  ].filter(Boolean);

  return (
    <View style={styles.field}>
      <AppText variant="secondary">
        <AppText variant="label">{question.label}</AppText> {notes.join(' · ')}
      </AppText>
      <Control question={question} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  longText: { minHeight: 96 },
  date: { justifyContent: 'space-between' },
  image: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
