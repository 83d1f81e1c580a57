import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { object } from 'yup';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageText';
import type { Schema } from '../../../domain/schema';
import { TemplateField } from '../../components/automations/TemplateField';
import { Button } from '../../components/common/Button';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { t } from '../../i18n';
import { formatAutomationSchedule } from '../../i18n/automationText';
import type { RouteProps } from '../../navigation/routes';
import { useWallClock } from '../../providers/profile';
import {
  useAutomationQuery,
  useUpdateAutomationMutation,
} from '../../queries/automations';
import { createRequiredTextSchema } from '../../validation/fieldSchemas';

const automationSchema = object({
  template: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
});

export function AutomationEditorScreen({
  route,
}: RouteProps<'AutomationEditor'>) {
  const { kind } = route.params;
  const query = useAutomationQuery(kind);
  const clock = useWallClock();
  const update = useUpdateAutomationMutation(kind);
  const name = t(`automations.kind.${kind}`);

  const renderEditor = ({
    enabled,
    template,
    defaultTemplate,
  }: Schema<'Automation'>) => (
    <EditorScreen
      title={name}
      subtitle={formatAutomationSchedule(clock, kind)}
      initialValues={{ template }}
      validationSchema={automationSchema}
      onSave={async values => {
        await update.mutateAsync({ enabled, ...values });
        return t('automations.saved', { name });
      }}
    >
      {form => (
        <>
          <TemplateField name="template" label={t('automations.message')} />
          {form.values.template !== defaultTemplate && (
            <Button
              label={t('automations.reset')}
              icon={RotateCcw}
              variant="secondary"
              isCompact
              onPress={() => form.setFieldValue('template', defaultTemplate)}
            />
          )}
        </>
      )}
    </EditorScreen>
  );

  return (
    <QueryScreen query={query} title={name} shape="fields">
      {automation => automation && renderEditor(automation)}
    </QueryScreen>
  );
}
