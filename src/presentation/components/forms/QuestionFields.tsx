import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';
import type { DraftQuestion, FormPurpose } from '../../../domain/formDraft';
import {
  isChoiceType,
  listQuestionTypes,
  normalizeQuestion,
} from '../../../domain/question';
import { t } from '../../i18n';
import { sizes } from '../../theme';
import { Card } from '../common/Card';
import { ChipPicker } from '../common/ChipPicker';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';
import { OptionListField } from './OptionListField';
import { QuestionPreview } from './QuestionPreview';

const SAMPLE_OPTIONS = [1, 2].map(position =>
  t('forms.options.option', { position }),
);

/** The fields of the question in the surrounding form. A predefined question keeps its type. */
export function QuestionFields({ purpose }: { purpose: FormPurpose }) {
  const { values, errors, initialValues, setFieldValue } =
    useFormikContext<DraftQuestion>();
  const isCustom = values.kind === 'custom';
  const question = normalizeQuestion(values);

  return (
    <>
      <TextField
        name="label"
        label={t('forms.question.label')}
        placeholder={t(`forms.question.example.${purpose}`)}
        hint={isCustom ? undefined : t('forms.question.predefinedHint')}
        autoFocus={initialValues.label === ''}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.label}
      />
      {isCustom && (
        <ChipPicker
          label={t('forms.question.type')}
          options={listQuestionTypes(purpose).map(type => ({
            value: type,
            label: t(`forms.types.${type}`),
          }))}
          value={values.type}
          error={errors.type}
          onChange={type => setFieldValue('type', type)}
        />
      )}
      {isChoiceType(values.type) && <OptionListField name="options" />}
      <ListGroup>
        <ToggleRow
          title={t('forms.question.required')}
          subtitle={t('forms.question.requiredHint')}
          value={values.required}
          onChange={isRequired => setFieldValue('required', isRequired)}
        />
      </ListGroup>
      <Section title={t('forms.question.preview')}>
        <Card variant="dashed">
          <QuestionPreview
            key={question.type}
            question={{
              ...question,
              label: question.label || t('forms.question.untitled'),
              options:
                question.options.length > 0 ? question.options : SAMPLE_OPTIONS,
            }}
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: sizes.control },
});
