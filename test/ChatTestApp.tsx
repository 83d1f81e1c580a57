import { screen } from '@testing-library/react-native';
import type { Schema } from '../src/domain/schema';
import { useRealtimeSync } from '../src/presentation/hooks/useRealtimeSync';
import type { RouteProps } from '../src/presentation/navigation/routes';
import { ChatScreen } from '../src/presentation/screens/chat/ChatScreen';
import { useChatDraftStore } from '../src/presentation/store/chatDraftStore';
import { useOutboxStore } from '../src/presentation/store/outboxStore';
import { buildRequest } from './factories/booking';
import { buildMessage } from './factories/chat';
import { setUpTestApp } from './TestApp';

function LiveChatScreen(props: RouteProps<'Chat'>) {
  useRealtimeSync();
  return <ChatScreen {...props} />;
}

/** Returns the test surroundings, and a function that opens a loaded chat with a live socket in them. */
export function setUpChatTestApp() {
  const app = setUpTestApp();

  function stubMessages(items: Schema<'Message'>[]): void {
    app.server.stub('get', '/requests/{id}/messages', {
      items,
      nextCursor: null,
    });
  }

  async function openChat(request = buildRequest()) {
    app.server.stub('get', '/requests/{id}', request);
    app.renderScreen('Chat', LiveChatScreen, { requestId: request.id });
    await screen.findAllByText(/^Today$| · Sent$/);
  }

  /** Unmounts the app, and restores the chat stores from storage alone. */
  async function restartApp(): Promise<void> {
    screen.unmount();
    for (const store of [useChatDraftStore, useOutboxStore]) {
      // setState would overwrite the stored value too.
      store.getState().draftsByKey = {};
      await store.persist.rehydrate();
    }
    await openChat();
  }

  beforeEach(() => {
    stubMessages([buildMessage()]);
    app.server.stub('get', '/slots', { items: [] });
    app.server.stub('post', '/requests/{id}/read-receipts', undefined);
  });

  return { app, openChat, restartApp, stubMessages };
}
