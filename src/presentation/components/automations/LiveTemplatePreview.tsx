import { useDebounce } from 'use-debounce';
import { t } from '../../i18n';
import { useTemplatePreviewQuery } from '../../queries/automations';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { TemplatePreview } from './TemplatePreview';

const PREVIEW_DELAY_MS = 200;

interface Props {
  template: string;
  /** The error under the field then already names any unknown placeholder. */
  hasFieldError: boolean;
}

/** Has the server fill `template` with sample values whenever typing pauses. */
export function LiveTemplatePreview({ template, hasFieldError }: Props) {
  const [debouncedTemplate] = useDebounce(template.trim(), PREVIEW_DELAY_MS);
  const { data, isError, isPaused } =
    useTemplatePreviewQuery(debouncedTemplate);

  if (isError || isPaused) {
    return (
      <AppText variant="secondary">
        {t('automations.template.previewUnavailable')}
      </AppText>
    );
  }
  if (!data || debouncedTemplate === '') {
    return null;
  }
  return (
    <Section title={t('automations.template.preview')}>
      <TemplatePreview segments={data.segments} />
      {data.unknownPlaceholders.length > 0 && !hasFieldError && (
        <Notice
          isWarning
          message={t('automations.template.unknown', {
            count: data.unknownPlaceholders.length,
            names: data.unknownPlaceholders.join(', '),
          })}
        />
      )}
    </Section>
  );
}
