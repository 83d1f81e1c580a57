import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function ClientNotesSection({ client }: { client: Schema<'Client'> }) {
  const navigation = useNavigation();
  const isEmpty = client.notes === '' && client.allergies === '';

  return (
    <Section title={t('clients.notes.label')}>
      <ListGroup>
        {client.notes ? (
          <AppText selectable style={styles.notes}>
            {client.notes}
          </AppText>
        ) : null}
        <ListRow
          icon={isEmpty ? Plus : Pencil}
          title={t(isEmpty ? 'clients.notes.add' : 'clients.notes.edit')}
          needsConnection
          onPress={() =>
            navigation.navigate('ClientNotes', { clientId: client.id })
          }
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  notes: { paddingVertical: 14 },
});
