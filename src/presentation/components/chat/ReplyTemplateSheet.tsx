import { t } from '../../i18n';
import { Sheet } from '../common/Sheet';
import {
  ReplyTemplatePicker,
  type ReplyTemplatePickerProps,
} from './ReplyTemplatePicker';

export function ReplyTemplateSheet({
  onClose,
  ...pickerProps
}: ReplyTemplatePickerProps & { onClose(): void }) {
  return (
    <Sheet title={t('chat.replyTemplates.title')} onClose={onClose}>
      {close => <ReplyTemplatePicker {...pickerProps} closeSheet={close} />}
    </Sheet>
  );
}
