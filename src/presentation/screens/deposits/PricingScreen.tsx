import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { PricingInputs } from '../../components/deposits/PricingInputs';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useUpdatePricingMutation } from '../../queries/billing';
import { useRequestQuery } from '../../queries/request';
import {
  createPricingSchema,
  getPricingValues,
  toPricing,
} from '../../validation/pricingForm';

export function PricingScreen({ route }: RouteProps<'Pricing'>) {
  const { requestId } = route.params;
  const query = useRequestQuery(requestId);
  const updatePricing = useUpdatePricingMutation(requestId);
  const title = t('deposits.pricing.title');

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {({ billing, clientName }) => (
        <EditorScreen
          title={title}
          subtitle={clientName}
          initialValues={getPricingValues(billing)}
          validationSchema={createPricingSchema(billing.currency)}
          onSave={async values => {
            await updatePricing.mutateAsync(
              toPricing(values, billing.currency),
            );
            return t('deposits.pricing.saved');
          }}
        >
          {() => <PricingInputs currency={billing.currency} />}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}
