import type { Schema } from '../../src/domain/schema';

export function buildClient(
  overrides: Partial<Schema<'Client'>> = {},
): Schema<'Client'> {
  return {
    id: 'client-1',
    name: 'Maya Okafor',
    email: 'maya@example.com',
    preferredChannel: 'email',
    isSubmissionDenied: false,
    requestCount: 1,
    noShowCount: 0,
    optedOut: false,
    hasWhatsappConsent: false,
    notes: '',
    allergies: '',
    allergyWarnings: [],
    createdAt: '2027-05-31T08:00:00Z',
    ...overrides,
  };
}

export function buildRequestSummary(
  overrides: Partial<Schema<'RequestSummary'>> = {},
): Schema<'RequestSummary'> {
  return {
    id: 'request-1',
    status: 'new',
    clientId: 'client-1',
    clientName: 'Maya Okafor',
    idea: 'Luna moth with a small crescent',
    placement: 'Sternum',
    sizeCm: 14,
    currency: 'EUR',
    isFlash: false,
    isFirstTattoo: false,
    isShortlisted: false,
    hasUnreadMessages: false,
    submittedAt: '2027-05-31T08:00:00Z',
    updatedAt: '2027-05-31T08:00:00Z',
    ...overrides,
  };
}

export function buildBilling(
  overrides: Partial<Schema<'Billing'>> = {},
): Schema<'Billing'> {
  return {
    currency: 'EUR',
    depositState: 'none',
    depositOutstandingMinor: 0,
    paidMinor: 0,
    payments: [],
    ...overrides,
  };
}

export function buildRequest(
  overrides: Partial<Schema<'BookingRequest'>> = {},
): Schema<'BookingRequest'> {
  return {
    ...buildRequestSummary(),
    source: 'form',
    client: buildClient(),
    answers: [],
    statusChanges: [],
    allowedActions: [
      'moveToConsultation',
      'offerSlot',
      'confirm',
      'decline',
      'sendMessage',
    ],
    appointments: [],
    plannedAppointmentCount: 1,
    suggestedDurationMin: 120,
    billing: buildBilling(),
    ...overrides,
  };
}

export function buildRequestCounts(
  overrides: Partial<Schema<'RequestCounts'>> = {},
): Schema<'RequestCounts'> {
  return {
    new: 0,
    consultation: 0,
    slotOffered: 0,
    confirmed: 0,
    completed: 0,
    declined: 0,
    cancelled: 0,
    unreadChatCount: 0,
    ...overrides,
  };
}

export function buildAppointment(
  overrides: Partial<Schema<'Appointment'>> = {},
): Schema<'Appointment'> {
  return {
    id: 'appointment-1',
    requestId: 'request-1',
    startAt: '2027-06-07T08:00:00Z',
    endAt: '2027-06-07T10:00:00Z',
    status: 'scheduled',
    isNoShow: false,
    kind: 'tattoo',
    timezone: 'Europe/Berlin',
    ordinal: 1,
    plannedAppointmentCount: 1,
    clientName: 'Maya Okafor',
    depositState: 'none',
    consentState: 'notRequired',
    allowedActions: ['reschedule', 'offerSlot', 'cancel'],
    ...overrides,
  };
}

export function buildSlotOffer(
  overrides: Partial<Schema<'SlotOffer'>> = {},
): Schema<'SlotOffer'> {
  return {
    id: 'offer-1',
    requestId: 'request-1',
    starts: ['2027-06-07T08:00:00Z'],
    durationMin: 120,
    kind: 'tattoo',
    state: 'open',
    token: 'offer-token',
    expiresAt: '2027-06-04T07:00:00Z',
    ...overrides,
  };
}
