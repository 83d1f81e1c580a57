import { useField } from 'formik';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { t } from '../../i18n';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Toggle } from '../common/Toggle';

interface Props {
  enabledText: string;
  disabledText?: string;
}

/** Takes the place of the message fields when the client has no contact or has opted out. */
export function UnreachableClientNotice() {
  return (
    <Notice
      icon={MessageCircleOff}
      message={t('appointments.notification.unreachable')}
    />
  );
}

/** Edits `notifyClient` in the surrounding form. */
export function NotifyClientField({
  enabledText,
  disabledText = t('appointments.notification.off'),
}: Props) {
  const [{ value }, , { setValue }] = useField<boolean>('notifyClient');
  const label = t('appointments.notification.toggle');
  return (
    <ListGroup>
      <ListRow
        title={label}
        subtitle={value ? enabledText : disabledText}
        accessory={<Toggle label={label} value={value} onChange={setValue} />}
      />
    </ListGroup>
  );
}
