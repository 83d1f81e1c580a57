import Users from 'lucide-react-native/icons/users';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { ClientSearchList } from './ClientSearchList';

interface Props {
  onSelect(client: Schema<'ClientSummary'>): void;
  onClose(): void;
}

export function ClientPickerSheet({ onSelect, onClose }: Props) {
  return (
    <Sheet title={t('clients.picker.title')} onClose={onClose} isFullHeight>
      {close => (
        <ClientSearchList
          emptyState={
            <EmptyState
              icon={Users}
              title={t('clients.empty.title')}
              message={t('clients.picker.emptyMessage')}
            />
          }
          onSelect={client => {
            onSelect(client);
            close();
          }}
        />
      )}
    </Sheet>
  );
}
