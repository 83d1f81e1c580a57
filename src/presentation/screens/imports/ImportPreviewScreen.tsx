import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { ToggleRow } from '../../components/common/ToggleRow';
import { ImportCounts } from '../../components/imports/ImportCounts';
import { ImportErrorSection } from '../../components/imports/ImportErrorSection';
import { ImportSampleRow } from '../../components/imports/ImportSampleRow';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useCommitImportMutation } from '../../queries/imports';

export function ImportPreviewScreen({
  navigation,
  route,
}: RouteProps<'ImportPreview'>) {
  const { draft, report } = route.params;
  const commitImport = useCommitImportMutation();
  const [sendReminders, setSendReminders] = useState(false);

  function openResult(finalReport: Schema<'ImportReport'>): void {
    // Going back from the result must not reopen the steps of a committed import.
    navigation.popToTop();
    navigation.navigate('ImportResult', { report: finalReport });
  }

  return (
    <Screen
      header={
        <Header
          title={t('imports.preview.title')}
          subtitle={t('imports.preview.subtitle')}
        />
      }
      footer={
        <Button
          label={t('imports.preview.submit')}
          isBusy={commitImport.isPending}
          needsConnection
          onPress={() =>
            commitImport.mutate(
              { ...draft, sendReminders },
              { onSuccess: openResult },
            )
          }
        />
      }
    >
      <ScrollContent>
        <ImportCounts report={report} />
        {report.newBookingCount > 0 && (
          <ListGroup>
            <ToggleRow
              title={t('imports.preview.reminders')}
              subtitle={t(
                `imports.preview.${sendReminders ? 'remindersOn' : 'remindersOff'}`,
              )}
              value={sendReminders}
              isDisabled={commitImport.isPending}
              onChange={setSendReminders}
            />
          </ListGroup>
        )}
        <ImportErrorSection report={report} />
        {report.sampleRows.length > 0 && (
          <Section title={t('imports.preview.samples')}>
            <ListGroup>
              {report.sampleRows.map(row => (
                <ImportSampleRow key={row.rowNumber} row={row} />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
