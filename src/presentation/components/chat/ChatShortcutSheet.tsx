import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { Schema } from '../../../domain/schema';
import type { NextSlotOffer } from '../../hooks/useNextSlotOffer';
import { t } from '../../i18n';
import { appendToChatDraft } from '../../store/chatDraftStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { NextSlotRow } from './NextSlotRow';
import { ReplyTemplatePicker } from './ReplyTemplatePicker';

interface Props {
  request: Schema<'BookingRequest'>;
  nextSlotOffer: NextSlotOffer;
  onClose(): void;
}

export function ChatShortcutSheet({ request, nextSlotOffer, onClose }: Props) {
  const navigation = useNavigation();
  const requestId = request.id;

  return (
    <Sheet title={t('chat.composer.shortcuts')} onClose={onClose}>
      {close => (
        <>
          {request.allowedActions.includes('offerSlot') && (
            <ListGroup>
              <NextSlotRow
                offer={nextSlotOffer}
                onPress={() => close(nextSlotOffer.sendOffer)}
              />
              <ListRow
                icon={CalendarPlus}
                title={t('chat.composer.offerSlots')}
                subtitle={t('chat.composer.offerSlotsHint')}
                needsConnection
                onPress={() =>
                  close(() => navigation.navigate('OfferSlot', { requestId }))
                }
              />
            </ListGroup>
          )}
          <Section title={t('chat.replyTemplates.title')}>
            <ReplyTemplatePicker
              requestId={requestId}
              closeSheet={close}
              onSelect={text => appendToChatDraft(requestId, { text })}
            />
          </Section>
        </>
      )}
    </Sheet>
  );
}
