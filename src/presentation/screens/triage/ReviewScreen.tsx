import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { Schema } from '../../../domain/schema';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { DecisionButtons } from '../../components/triage/DecisionButtons';
import { RequestPreloader } from '../../components/triage/RequestPreloader';
import { ReviewedRequest } from '../../components/triage/ReviewedRequest';
import { UndoBar } from '../../components/triage/UndoBar';
import { useReviewQueue } from '../../hooks/useReviewQueue';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useRequestSnapshotQuery } from '../../queries/triage';
import { addTriageMark } from '../../store/triageMarkStore';

const PRELOAD_COUNT = 3;

function ReviewQueue({ requests }: { requests: Schema<'RequestSummary'>[] }) {
  const navigation = useNavigation();
  const queue = useReviewQueue(requests);
  const [current, ...upcoming] = queue.pendingRequests;
  const openSummary = () => navigation.navigate('ReviewSummary');

  const exitAction = queue.hasMarks
    ? { label: t('triage.review.checkMarks'), onPress: openSummary }
    : { label: t('common.done'), onPress: navigation.goBack };

  return (
    <Screen
      header={
        <Header
          title={t('triage.review.title')}
          subtitle={t('triage.review.progress', {
            markedCount: queue.markedCount,
            total: requests.length,
          })}
          actions={
            current &&
            queue.hasMarks && (
              <Button
                label={t('triage.review.finish')}
                variant="link"
                onPress={openSummary}
              />
            )
          }
        />
      }
      footer={
        <>
          <UndoBar
            lastMarked={queue.lastMarked}
            onUndo={queue.undoMark}
            onSkip={current && (() => queue.skipRequest(current.id))}
          />
          {current && (
            <DecisionButtons
              onDecide={decision =>
                addTriageMark({ requestId: current.id, decision })
              }
            />
          )}
        </>
      }
    >
      {upcoming.slice(0, PRELOAD_COUNT).map(({ id }) => (
        <RequestPreloader key={id} requestId={id} />
      ))}
      {current ? (
        <ReviewedRequest key={current.id} summary={current} />
      ) : (
        <EmptyState
          icon={CheckCheck}
          title={
            requests.length > 0
              ? t('triage.review.endTitle')
              : t('triage.review.emptyTitle')
          }
          message={queue.hasMarks ? t('triage.review.endMessage') : undefined}
        >
          {/* Not in the footer, where a surplus tap on a decision would press it. */}
          <Button {...exitAction} />
          {queue.skippedCount > 0 && (
            <Button
              label={t('triage.review.showSkipped', {
                count: queue.skippedCount,
              })}
              variant="secondary"
              onPress={queue.restoreSkipped}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

export function ReviewScreen({ route }: RouteProps<'Review'>) {
  const query = useRequestSnapshotQuery(route.params.filter);
  return (
    <QueryScreen query={query} title={t('triage.review.title')} shape="detail">
      {requests => <ReviewQueue requests={requests} />}
    </QueryScreen>
  );
}
