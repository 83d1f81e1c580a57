import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useServices } from '../../providers/dependencies';
import { useProfile } from '../../providers/profile';
import { showToast } from '../../store/toastStore';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';

export function ClientContactSection({ client }: { client: Schema<'Client'> }) {
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { isWhatsappAvailable } = useProfile();
  const hasContact = Boolean(client.email ?? client.whatsappNumber);

  function describeChannel(channel: Schema<'Channel'>): string | undefined {
    if (channel === 'whatsapp' && !client.hasWhatsappConsent) {
      return isWhatsappAvailable ? t('clients.contact.noConsent') : undefined;
    }
    return channel === client.preferredChannel && !client.optedOut
      ? t(`clients.contact.preferred.${channel}`)
      : undefined;
  }

  function renderContact(channel: Schema<'Channel'>, address?: string) {
    return address ? (
      <ListRow
        icon={channel === 'email' ? Mail : Phone}
        title={address}
        subtitle={describeChannel(channel)}
        accessory={<Icon glyph={Copy} color="textSecondary" size={18} />}
        onPress={() => {
          clipboard.copyText(address);
          showToast(t('clients.contact.copied'));
        }}
      />
    ) : null;
  }

  return (
    <Section title={t('clients.detail.contact')}>
      {client.optedOut && (
        <Notice
          isWarning
          icon={BellOff}
          title={t('clients.detail.optedOutTitle')}
          message={t('clients.detail.optedOutMessage')}
        />
      )}
      <ListGroup>
        {renderContact('email', client.email)}
        {renderContact('whatsapp', client.whatsappNumber)}
        <ListRow
          icon={hasContact ? Pencil : Plus}
          title={t(
            hasContact ? 'clients.editor.editTitle' : 'clients.contact.add',
          )}
          subtitle={hasContact ? undefined : t('clients.contact.addHint')}
          needsConnection
          onPress={() =>
            navigation.navigate('ClientEditor', { clientId: client.id })
          }
        />
      </ListGroup>
    </Section>
  );
}
