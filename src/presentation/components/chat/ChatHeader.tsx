import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatChatSubtitle } from '../../i18n/chatText';
import type { RouteProps } from '../../navigation/routes';
import { Header } from '../common/Header';
import { Thumbnail } from '../common/Thumbnail';
import { Touchable } from '../common/Touchable';

export function ChatHeader({ request }: { request: Schema<'BookingRequest'> }) {
  const navigation = useNavigation<RouteProps<'Chat'>['navigation']>();
  const { name, preferredChannel } = request.client;

  /** Returns to the detail that opened the chat, so that the two never pile up on the stack. */
  function openRequest(): void {
    const opener = navigation.getState().routes.at(-2);
    const params = opener?.params ?? {};
    const isOpenerSameRequest =
      opener?.name === 'RequestDetail' &&
      'requestId' in params &&
      params.requestId === request.id;
    navigation.navigate(
      'RequestDetail',
      { requestId: request.id },
      { pop: isOpenerSameRequest },
    );
  }

  return (
    <Header
      title={name}
      subtitle={formatChatSubtitle(preferredChannel, request.status)}
      actions={
        <Touchable
          aria-label={t('chat.openRequest')}
          onPress={openRequest}
          style={styles.requestButton}
        >
          <Thumbnail url={request.thumbnailUrl} name={name} size={40} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  requestButton: { padding: 2 },
});
