import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { getContactAddress } from '../../../domain/clientContact';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';

function formatContact(client: Schema<'Client'>): string {
  return client.preferredChannel
    ? `${t(`common.channel.${client.preferredChannel}`)} · ${getContactAddress(client)}`
    : t('requests.detail.noContactHint');
}

function formatHistory({
  noShowCount,
  requestCount,
}: Schema<'Client'>): string {
  if (noShowCount > 0) {
    return t('requests.detail.noShowCount', { count: noShowCount });
  }
  return requestCount > 1
    ? t('requests.detail.requestCount', { count: requestCount })
    : '';
}

export function ClientSection({ client }: { client: Schema<'Client'> }) {
  const navigation = useNavigation();
  return (
    <Section title={t('requests.detail.client')}>
      <ListGroup>
        <ListRow
          icon={User}
          title={client.name}
          subtitle={[formatContact(client), formatHistory(client)]
            .filter(Boolean)
            .join('\n')}
          onPress={() =>
            navigation.navigate('ClientDetail', { clientId: client.id })
          }
        />
      </ListGroup>
      {client.optedOut && (
        <Notice
          isWarning
          message={t('requests.detail.optedOut', {
            name: getFirstName(client.name),
          })}
        />
      )}
    </Section>
  );
}
