import { useField } from 'formik';
import { t } from '../../i18n';
import { ListGroup } from '../common/ListGroup';
import { ToggleRow } from '../common/ToggleRow';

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
  return (
    <ListGroup>
      <ToggleRow
        title={t('appointments.notification.toggle')}
        subtitle={value ? enabledText : disabledText}
        value={value}
        onChange={setValue}
      />
    </ListGroup>
  );
}
