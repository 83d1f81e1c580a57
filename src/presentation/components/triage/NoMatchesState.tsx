import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { t } from '../../i18n';
import { clearFilterCriteria } from '../../store/requestFilterStore';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoMatchesState() {
  return (
    <EmptyState
      icon={SlidersHorizontal}
      title={t('triage.filter.emptyTitle')}
      message={t('triage.filter.emptyMessage')}
    >
      <Button
        label={t('triage.filter.clear')}
        variant="secondary"
        onPress={clearFilterCriteria}
      />
    </EmptyState>
  );
}
