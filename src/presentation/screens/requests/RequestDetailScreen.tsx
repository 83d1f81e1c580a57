import { useEffect } from 'react';
import { QueryScreen } from '../../components/common/QueryScreen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Screen } from '../../components/common/Screen';
import { RequestDetailFooter } from '../../components/requests/RequestDetailFooter';
import { RequestDetailHeader } from '../../components/requests/RequestDetailHeader';
import { RequestSections } from '../../components/requests/RequestSections';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useMarkNotificationsReadMutation } from '../../queries/notifications';
import { useRequestQuery } from '../../queries/request';
import { useIsOffline } from '../../store/connectivityStore';

export function RequestDetailScreen({ route }: RouteProps<'RequestDetail'>) {
  const { requestId, appointmentId } = route.params;
  const query = useRequestQuery(requestId);
  const refreshControl = useRefreshControl(query.refetch);
  const { mutate: markNotificationsRead } = useMarkNotificationsReadMutation();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      markNotificationsRead({ requestId });
    }
  }, [isOffline, markNotificationsRead, requestId]);

  return (
    <QueryScreen
      query={query}
      title={t('requests.detail.title')}
      shape="detail"
    >
      {request => (
        // A tapped notification can swap the request under the mounted screen.
        <Screen
          key={request.id}
          header={<RequestDetailHeader request={request} />}
          footer={<RequestDetailFooter request={request} />}
          savedAt={query.dataUpdatedAt}
        >
          <ScrollContent refreshControl={refreshControl}>
            <RequestSections request={request} appointmentId={appointmentId} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
