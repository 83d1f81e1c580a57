import Layers from 'lucide-react-native/icons/layers';
import { joinMarks, type MarkedRequest } from '../../../domain/triage';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { MarkGroups } from '../../components/triage/MarkGroups';
import { TriageEditor } from '../../components/triage/TriageEditor';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useRequestSnapshotQuery } from '../../queries/triage';
import { clearTriageMarks, useTriageMarks } from '../../store/triageMarkStore';

/** Applies only the marks of requests that are still new: an old mark must not undo later work. */
export function ReviewSummaryScreen({
  navigation,
}: RouteProps<'ReviewSummary'>) {
  const query = useRequestSnapshotQuery({ status: ['new'] });
  const marks = useTriageMarks();
  const title = t('triage.summary.title');

  function leaveReview(): void {
    clearTriageMarks();
    navigation.popToTop();
  }

  const renderSummary = (markedRequests: MarkedRequest[]) =>
    markedRequests.length > 0 ? (
      <TriageEditor
        title={title}
        submitLabel={t('triage.summary.apply', {
          count: markedRequests.length,
        })}
        decisions={markedRequests.map(({ request, decision }) => ({
          requestId: request.id,
          decision,
        }))}
        onApplied={clearTriageMarks}
      >
        <MarkGroups markedRequests={markedRequests} />
      </TriageEditor>
    ) : (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon={Layers}
          title={t('triage.summary.emptyTitle')}
          message={t('triage.summary.emptyMessage')}
        >
          <Button label={t('common.done')} onPress={leaveReview} />
        </EmptyState>
      </Screen>
    );

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {requests => renderSummary(joinMarks(marks, requests))}
    </QueryScreen>
  );
}
