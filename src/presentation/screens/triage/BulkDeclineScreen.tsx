import { TriageEditor } from '../../components/triage/TriageEditor';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';

export function BulkDeclineScreen({ route }: RouteProps<'BulkDecline'>) {
  const { requestIds } = route.params;
  return (
    <TriageEditor
      title={t('triage.decline.title')}
      submitLabel={t('triage.decline.submit', { count: requestIds.length })}
      decisions={requestIds.map(requestId => ({
        requestId,
        decision: 'decline',
      }))}
    />
  );
}
