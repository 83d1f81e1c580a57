import { useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { UnreachableReason } from '../../../domain/chat';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface Props {
  client: Schema<'Client'>;
  reason: UnreachableReason;
}

export function UnreachableNotice({ client, reason }: Props) {
  const navigation = useNavigation();
  return (
    <>
      <Notice
        icon={MessageCircleOff}
        isWarning={reason === 'optedOut'}
        title={t(`chat.unreachable.${reason}.title`, {
          name: getFirstName(client.name),
        })}
        message={t(`chat.unreachable.${reason}.message`)}
      />
      {reason !== 'optedOut' && (
        <Button
          label={t('chat.unreachable.openClient')}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('ClientDetail', { clientId: client.id })
          }
        />
      )}
    </>
  );
}
