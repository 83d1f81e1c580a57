import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { RequestTab } from '../../../domain/requestTabs';
import { t } from '../../i18n';
import type { RequestFilter } from '../../queries/requestList';
import { useTriageMarks } from '../../store/triageMarkStore';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';

interface Props {
  tab: RequestTab;
  filter: RequestFilter;
}

/** Opens review mode or selection on the listed requests, on the tabs that await a decision. */
export function TriageToolbar({ tab, filter }: Props) {
  const navigation = useNavigation();
  const hasMarks = useTriageMarks().length > 0;
  if (tab !== 'new' && tab !== 'consultation') {
    return null;
  }
  return (
    <Columns weights={[1.4, 1]}>
      {tab === 'new' && (
        <Button
          label={
            hasMarks ? t('triage.continueReview') : t('triage.startReview')
          }
          icon={Layers}
          variant={hasMarks ? 'primary' : 'secondary'}
          isCompact
          needsConnection
          onPress={() => navigation.navigate('Review', { filter })}
        />
      )}
      <Button
        label={t('triage.select')}
        icon={ListChecks}
        variant="secondary"
        isCompact
        needsConnection
        onPress={() => navigation.navigate('RequestSelection', { filter })}
      />
    </Columns>
  );
}
