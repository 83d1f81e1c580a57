import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getUnreachableReason, isDraftEmpty } from '../../../domain/chat';
import type { Schema } from '../../../domain/schema';
import { useNextSlotOffer } from '../../hooks/useNextSlotOffer';
import { useChatDraft } from '../../store/chatDraftStore';
import { ListGroup } from '../common/ListGroup';
import { ChatShortcutSheet } from './ChatShortcutSheet';
import { Composer } from './Composer';
import { NextSlotRow } from './NextSlotRow';
import { UnreachableNotice } from './UnreachableNotice';

/** The composer with what surrounds it. Only this subtree subscribes to the draft. */
export function ChatFooter({ request }: { request: Schema<'BookingRequest'> }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const draft = useChatDraft(request.id);
  const nextSlotOffer = useNextSlotOffer(request);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const unreachableReason = getUnreachableReason(request.client);
  const shouldSuggestSlot =
    (request.status === 'new' || request.status === 'consultation') &&
    nextSlotOffer.hasSlot &&
    isDraftEmpty(draft) &&
    !isKeyboardVisible &&
    !unreachableReason;

  return (
    <>
      {unreachableReason && (
        <UnreachableNotice client={request.client} reason={unreachableReason} />
      )}
      {shouldSuggestSlot && (
        <ListGroup>
          <NextSlotRow
            offer={nextSlotOffer}
            onPress={nextSlotOffer.sendOffer}
          />
        </ListGroup>
      )}
      <Composer
        requestId={request.id}
        isDisabled={unreachableReason !== undefined}
        onOpenShortcuts={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChatShortcutSheet
          request={request}
          nextSlotOffer={nextSlotOffer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
