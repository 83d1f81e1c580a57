import { QueryScreen } from '../../components/common/QueryScreen';
import { OfferEditor } from '../../components/offers/OfferEditor';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useRequestQuery } from '../../queries/request';

export function OfferSlotScreen({ route }: RouteProps<'OfferSlot'>) {
  const { requestId, appointmentId } = route.params;
  const query = useRequestQuery(requestId);
  const title = appointmentId
    ? t('requests.offer.rescheduleTitle')
    : t('requests.offer.title');

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {request => (
        <OfferEditor
          title={title}
          request={request}
          appointment={request.appointments.find(
            ({ id }) => id === appointmentId,
          )}
        />
      )}
    </QueryScreen>
  );
}
