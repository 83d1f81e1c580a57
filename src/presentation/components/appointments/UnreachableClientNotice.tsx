import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { t } from '../../i18n';
import { Notice } from '../common/Notice';

/** Replaces the message fields when the client has no contact or has opted out. */
export function UnreachableClientNotice() {
  return (
    <Notice
      icon={MessageCircleOff}
      message={t('appointments.notification.unreachable')}
    />
  );
}
