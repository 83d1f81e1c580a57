import { StyleSheet } from 'react-native';
import { AutomationCard } from '../../components/automations/AutomationCard';
import { Header } from '../../components/common/Header';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { t } from '../../i18n';
import { useAutomationsQuery } from '../../queries/automations';
import { spacing } from '../../theme';

export function AutomationsScreen() {
  const query = useAutomationsQuery();
  return (
    <Screen
      header={
        <Header
          title={t('automations.title')}
          subtitle={t('automations.subtitle')}
        />
      }
      savedAt={query.dataUpdatedAt}
    >
      {query.data ? (
        <ScrollContent contentContainerStyle={styles.list}>
          {query.data.map(automation => (
            <AutomationCard key={automation.kind} automation={automation} />
          ))}
        </ScrollContent>
      ) : (
        <QueryFallback query={query} shape="cards" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
