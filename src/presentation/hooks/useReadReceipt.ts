import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { Schema } from '../../domain/schema';
import { useMarkChatReadMutation } from '../queries/chats';
import { useIsOffline } from '../store/connectivityStore';

/** Marks the thread as read while the artist is looking at it, and again for each new reply. */
export function useReadReceipt(
  request: Schema<'BookingRequest'>,
  messages: Schema<'Message'>[],
): void {
  const { mutate: markRead } = useMarkChatReadMutation(request.id);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOffline = useIsOffline();

  const latestReplyId = messages.find(
    ({ direction }) => direction === 'in',
  )?.id;
  const isVisible = isScreenFocused && isAppActive && messages.length > 0;
  const hasReply = latestReplyId !== undefined || request.hasUnreadMessages;
  const shouldMarkRead = isVisible && hasReply && !isOffline;

  useEffect(() => {
    if (shouldMarkRead) {
      markRead();
    }
  }, [latestReplyId, markRead, shouldMarkRead]);
}
