import {
  FieldArray,
  type FieldArrayRenderProps,
  useFormikContext,
} from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileValues } from '../../../domain/profileDraft';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { requestConfirmation } from '../../store/confirmationStore';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { FaqEditorCard } from './FaqEditorCard';
import { FaqSummaryCard } from './FaqSummaryCard';

const MAX_FAQ_COUNT = 50;

async function confirmRemoval({ question, answer }: Schema<'Faq'>) {
  return (
    (question === '' && answer === '') ||
    requestConfirmation({
      title: t('profile.faqs.removalTitle'),
      message: t('profile.faqs.removalMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
  );
}

/** One FAQ is expanded at a time, along with any that failed validation. */
function FaqList({ push, remove, swap }: FieldArrayRenderProps) {
  const { values, errors, submitCount } = useFormikContext<ProfileValues>();
  const [expandedIndex, setExpandedIndex] = useState<number>();
  const faqCount = values.faqs.length;
  const isFull = faqCount >= MAX_FAQ_COUNT;

  const addFaq = () => {
    push({ question: '', answer: '' });
    setExpandedIndex(faqCount);
  };

  const moveFaq = (index: number, targetIndex: number) => {
    swap(index, targetIndex);
    setExpandedIndex(targetIndex);
  };

  const removeFaq = async (faq: Schema<'Faq'>, index: number) => {
    if (await confirmRemoval(faq)) {
      remove(index);
      setExpandedIndex(undefined);
    }
  };

  return (
    <View style={styles.list}>
      {faqCount === 0 && (
        <AppText variant="secondary">{t('profile.faqs.hint')}</AppText>
      )}
      {values.faqs.map((faq, index) =>
        index === expandedIndex || (submitCount > 0 && errors.faqs?.[index]) ? (
          <FaqEditorCard
            key={index}
            index={index}
            faqCount={faqCount}
            autoFocus={index === expandedIndex && faq.question === ''}
            onEdit={() => setExpandedIndex(index)}
            onMove={targetIndex => moveFaq(index, targetIndex)}
            onRemove={() => removeFaq(faq, index)}
            onCollapse={() => setExpandedIndex(undefined)}
          />
        ) : (
          <FaqSummaryCard
            key={index}
            faq={faq}
            onPress={() => setExpandedIndex(index)}
          />
        ),
      )}
      <Button
        label={t('profile.faqs.add')}
        icon={Plus}
        variant="secondary"
        isDisabled={isFull}
        onPress={addFaq}
      />
      {isFull && (
        <AppText variant="secondary">
          {t('profile.faqs.limitReached', { max: MAX_FAQ_COUNT })}
        </AppText>
      )}
    </View>
  );
}

export function FaqFields() {
  return (
    <FieldFrame label={t('profile.faqs.title')}>
      <FieldArray name="faqs">
        {arrayProps => <FaqList {...arrayProps} />}
      </FieldArray>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
