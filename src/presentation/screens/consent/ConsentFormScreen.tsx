import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ConsentRecordRow } from '../../components/consent/ConsentRecordRow';
import { ConsentSettings } from '../../components/consent/ConsentSettings';
import { t } from '../../i18n';
import { useConsentFormQuery } from '../../queries/consentForm';
import { useConsentRecordsQuery } from '../../queries/consentRecords';
import { spacing } from '../../theme';

/** The settings of the consent form, above its signed records. */
export function ConsentFormScreen() {
  const formQuery = useConsentFormQuery();
  const recordsQuery = useConsentRecordsQuery();

  return (
    <QueryScreen query={formQuery} title={t('consent.title')} shape="cards">
      {form => (
        <Screen
          header={<Header title={t('consent.title')} />}
          savedAt={recordsQuery.dataUpdatedAt}
        >
          <PagedList
            query={recordsQuery}
            onRefresh={formQuery.refetch}
            keyExtractor={record => record.id}
            renderItem={({ item }) => <ConsentRecordRow record={item} />}
            ListHeaderComponent={
              <View style={styles.header}>
                <ConsentSettings form={form} />
                <Notice message={t('consent.disclaimer')} />
                <Section title={t('consent.records.title')} />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon={FilePenLine}
                title={t('consent.records.emptyTitle')}
                message={t(
                  form.isEnabled
                    ? 'consent.records.emptyEnabledMessage'
                    : 'consent.records.emptyDisabledMessage',
                )}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
