import { useFormikContext } from 'formik';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import {
  getContactAddress,
  hasUsableChannel,
} from '../../../domain/clientContact';
import { t } from '../../i18n';
import { useClientQuery } from '../../queries/clients';
import { listReachableChannels } from '../../validation/clientContactForm';
import type { ManualBookingValues } from '../../validation/manualBookingForm';
import { ClientContactFields } from '../clients/ClientContactFields';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { InlineQueryFallback } from '../common/InlineQueryFallback';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { NotifyClientField } from './NotifyClientField';
import { UnreachableClientNotice } from './UnreachableClientNotice';

function MessagingField({ hasChannel }: { hasChannel: boolean }) {
  return (
    <NotifyClientField
      enabledText={t(
        `appointments.notification.${hasChannel ? 'bookingOn' : 'noContact'}`,
      )}
      disabledText={t('appointments.notification.bookingOff')}
    />
  );
}

function ExistingClientFields({
  clientId,
  onPress,
}: {
  clientId: string;
  onPress(): void;
}) {
  const query = useClientQuery(clientId);
  if (!query.data) {
    return <InlineQueryFallback query={query} />;
  }
  const client = query.data;
  return (
    <>
      <ListGroup>
        <ListRow
          icon={User}
          title={client.name}
          subtitle={getContactAddress(client)}
          onPress={onPress}
        />
      </ListGroup>
      {client.optedOut ? (
        <UnreachableClientNotice />
      ) : (
        <MessagingField hasChannel={hasUsableChannel(client)} />
      )}
    </>
  );
}

/** Edits who is booked, and whether they are messaged, in the surrounding form. */
export function BookingClientFields() {
  const { values, setFieldValue } = useFormikContext<ManualBookingValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const isNewClient = values.clientId === '';

  return (
    <>
      <ChipRow
        role="radiogroup"
        aria-label={t('appointments.newBooking.client')}
      >
        <Chip
          role="radio"
          label={t('appointments.newBooking.newClient')}
          isSelected={isNewClient}
          onPress={() => setFieldValue('clientId', '')}
        />
        <Chip
          role="radio"
          label={t('appointments.newBooking.existingClient')}
          isSelected={!isNewClient}
          onPress={openPicker}
        />
      </ChipRow>
      {isNewClient ? (
        <>
          <ClientContactFields namePrefix="client." />
          <MessagingField
            hasChannel={listReachableChannels(values.client).length > 0}
          />
        </>
      ) : (
        <ExistingClientFields clientId={values.clientId} onPress={openPicker} />
      )}
      {isPickerOpen && (
        <ClientPickerSheet
          onSelect={client => setFieldValue('clientId', client.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
