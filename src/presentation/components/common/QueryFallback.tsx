import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorText';
import { useIsOffline } from '../../store/connectivityStore';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState, type SkeletonShape } from './LoadingState';

interface Props {
  query: Pick<UseQueryResult, 'error'> & { refetch(): unknown };
  shape: SkeletonShape;
}

/** What shows in place of a query that has no data: its offline, error or loading state. */
export function QueryFallback({ query, shape }: Props) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('common.errors.loadTitle')}
        message={describeError(query.error)}
      >
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="secondary"
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return <LoadingState shape={shape} />;
}
