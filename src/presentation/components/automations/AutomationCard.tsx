import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatAutomationSchedule } from '../../i18n/automationText';
import { useWallClock } from '../../providers/profile';
import { useUpdateAutomationMutation } from '../../queries/automations';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Toggle } from '../common/Toggle';
import { TemplatePreview } from './TemplatePreview';

export function AutomationCard({
  automation,
}: {
  automation: Schema<'Automation'>;
}) {
  const { kind, template, preview } = automation;
  const navigation = useNavigation();
  const clock = useWallClock();
  const update = useUpdateAutomationMutation(kind);
  const name = t(`automations.kind.${kind}`);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {name}
          </AppText>
          <AppText variant="secondary">
            {formatAutomationSchedule(clock, kind)}
          </AppText>
        </View>
        <Toggle
          label={name}
          value={(update.isPending ? update.variables : automation).enabled}
          needsConnection
          onChange={enabled => update.mutate({ enabled, template })}
        />
      </View>
      <TemplatePreview segments={preview} maxLineCount={3} />
      <Button
        label={t('automations.edit')}
        accessibilityLabel={t('automations.editNamed', { name })}
        icon={Pencil}
        variant="link"
        isCompact
        onPress={() => navigation.navigate('AutomationEditor', { kind })}
        style={styles.editButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  titles: { flex: 1 },
  editButton: { alignSelf: 'flex-start' },
});
