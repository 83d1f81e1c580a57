import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useUpdateRequestMutation } from '../../queries/request';
import { Button } from '../common/Button';
import { MenuSheet } from '../common/MenuSheet';
import { NumberSheet } from '../common/NumberSheet';
import { createPlannedCountSetting } from './plannedCountSetting';

/** Adds an appointment to a confirmed request, and edits its planned appointment count. */
export function SeriesActions({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const navigation = useNavigation();
  const { id: requestId, allowedActions, plannedAppointmentCount } = request;
  const updateRequest = useUpdateRequestMutation(requestId);
  const [openSheet, setOpenSheet] = useState<'addition' | 'plannedCount'>();
  const highestOrdinal = Math.max(
    1,
    ...request.appointments.map(({ ordinal }) => ordinal),
  );
  const closeSheet = () => setOpenSheet(undefined);
  const openSetAppointment = () =>
    navigation.navigate('SetAppointment', { requestId });

  return (
    <View style={styles.actions}>
      <Button
        label={t('appointments.addition.title')}
        icon={Plus}
        variant="link"
        isCompact
        needsConnection
        onPress={
          allowedActions.includes('offerSlot')
            ? () => setOpenSheet('addition')
            : openSetAppointment
        }
      />
      {openSheet === 'addition' && (
        <MenuSheet
          title={t('appointments.addition.title')}
          items={[
            {
              title: t('appointments.addition.offer'),
              subtitle: t('appointments.addition.offerHint', {
                name: getFirstName(request.clientName),
              }),
              icon: Send,
              onPress: () => navigation.navigate('OfferSlot', { requestId }),
            },
            {
              title: t('appointments.addition.direct'),
              subtitle: t('appointments.addition.directHint'),
              icon: CalendarPlus,
              onPress: openSetAppointment,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'plannedCount' && (
        <NumberSheet
          setting={createPlannedCountSetting(highestOrdinal)}
          value={plannedAppointmentCount}
          onSelect={count =>
            updateRequest.mutate({ plannedAppointmentCount: count })
          }
          onClose={closeSheet}
        />
      )}
      <Button
        label={t('appointments.planned.button', {
          count: plannedAppointmentCount,
        })}
        icon={Layers}
        variant="link"
        isCompact
        isBusy={updateRequest.isPending}
        needsConnection
        onPress={() => setOpenSheet('plannedCount')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
});
