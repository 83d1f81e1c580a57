import { useState } from 'react';
import { listRequestPhotos } from '../../../domain/requestContent';
import type { Schema } from '../../../domain/schema';
import { AppointmentSection } from '../appointments/AppointmentSection';
import { OfferCard } from '../chat/OfferCard';
import { BillingSection } from '../deposits/BillingSection';
import { HealedPhotoSection } from '../portfolio/HealedPhotoSection';
import { ClientSection } from './ClientSection';
import { HistorySection } from './HistorySection';
import { PhotoMosaic } from './PhotoMosaic';
import { RequestAnswers } from './RequestAnswers';
import { StageBar } from './StageBar';

interface Props {
  request: Schema<'BookingRequest'>;
  /** The appointment that starts expanded. */
  appointmentId?: string;
}

/** The sections of a request, as siblings in a `ScrollContent`. Those that await the artist come first. */
export function RequestSections({ request, appointmentId }: Props) {
  const { depositState } = request.billing;
  // Never reset, so that recording the deposit does not move the section off screen.
  const [isBillingFirst, setIsBillingFirst] = useState(false);
  if (
    !isBillingFirst &&
    (depositState === 'due' || depositState === 'overdue')
  ) {
    setIsBillingFirst(true);
  }

  return (
    <>
      <StageBar request={request} />
      {request.openOffer && <OfferCard offer={request.openOffer} />}
      <AppointmentSection request={request} appointmentId={appointmentId} />
      {isBillingFirst && <BillingSection request={request} />}
      <HealedPhotoSection request={request} />
      <PhotoMosaic photos={listRequestPhotos(request)} />
      <RequestAnswers request={request} />
      {!isBillingFirst && <BillingSection request={request} />}
      <ClientSection client={request.client} />
      <HistorySection request={request} />
    </>
  );
}
