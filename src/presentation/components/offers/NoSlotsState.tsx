import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoSlotsState({ durationMin }: { durationMin: number }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CalendarX}
      title={t('requests.offer.emptyTitle', {
        duration: formatDuration(durationMin),
      })}
      message={t('requests.offer.emptyMessage')}
    >
      <Button
        label={t('requests.offer.editAvailability')}
        variant="secondary"
        onPress={() => navigation.navigate('Availability')}
      />
    </EmptyState>
  );
}
