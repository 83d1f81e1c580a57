import { object } from 'yup';
import type { Schema } from '../../domain/schema';
import {
  clientContactSchema,
  type ClientContactValues,
  getClientContactValues,
  toClientInput,
} from './clientContactForm';
import { createTextSchema } from './fieldSchemas';
import {
  createPricingSchema,
  getPricingValues,
  type PricingValues,
  toPricing,
} from './pricingForm';

export interface ManualBookingValues extends PricingValues {
  /** Empty while `client` describes a new client. */
  clientId: string;
  client: ClientContactValues;
  notifyClient: boolean;
  startAt: string;
  durationMin: number;
  kind: Schema<'AppointmentKind'>;
  idea: string;
  placement: string;
  plannedAppointmentCount: number;
}

export function getManualBookingValues(
  presetValues: Pick<
    ManualBookingValues,
    'clientId' | 'startAt' | 'durationMin' | 'kind'
  >,
): ManualBookingValues {
  return {
    ...presetValues,
    ...getPricingValues(),
    client: getClientContactValues(),
    notifyClient: true,
    idea: '',
    placement: '',
    plannedAppointmentCount: 1,
  };
}

export function createManualBookingSchema(currency: string) {
  return createPricingSchema(currency).shape({
    client: object().when('clientId', ([clientId], schema) =>
      clientId ? schema : clientContactSchema,
    ),
    idea: createTextSchema(5000),
    placement: createTextSchema(200),
  });
}

export function toManualBookingInput(
  values: ManualBookingValues,
  currency: string,
): Schema<'ManualBookingInput'> {
  const {
    clientId,
    startAt,
    durationMin,
    kind,
    plannedAppointmentCount,
    notifyClient,
  } = values;
  return {
    ...(clientId ? { clientId } : { client: toClientInput(values.client) }),
    startAt,
    durationMin,
    kind,
    plannedAppointmentCount,
    notifyClient,
    idea: values.idea.trim(),
    placement: values.placement.trim(),
    pricing: toPricing(values, currency),
  };
}
