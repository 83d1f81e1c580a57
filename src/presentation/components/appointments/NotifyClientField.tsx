import { useField } from 'formik';
import { t } from '../../i18n';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';

interface Props {
  enabledText: string;
  disabledText?: string;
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
