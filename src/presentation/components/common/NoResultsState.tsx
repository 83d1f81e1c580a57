import SearchX from 'lucide-react-native/icons/search-x';
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';

export function NoResultsState({ search }: { search: string }) {
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.search.emptyTitle', { search })}
      message={t('common.search.emptyMessage')}
    />
  );
}
