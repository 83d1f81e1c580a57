import type { Schema } from '../../domain/schema';
import { AutomationEditorScreen } from '../screens/automations/AutomationEditorScreen';
import { AutomationsScreen } from '../screens/automations/AutomationsScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ReplyTemplateEditorScreen } from '../screens/chat/ReplyTemplateEditorScreen';
import { ReplyTemplatesScreen } from '../screens/chat/ReplyTemplatesScreen';
import { Stack } from './routes';

export type ChatRoutes = {
  Chat: { requestId: string };
  Automations: undefined;
  AutomationEditor: { kind: Schema<'AutomationKind'> };
  ReplyTemplates: undefined;
  ReplyTemplateEditor: { replyTemplate?: Schema<'ReplyTemplate'> };
};

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Automations" component={AutomationsScreen} />
    <Stack.Screen name="AutomationEditor" component={AutomationEditorScreen} />
    <Stack.Screen name="ReplyTemplates" component={ReplyTemplatesScreen} />
    <Stack.Screen
      name="ReplyTemplateEditor"
      component={ReplyTemplateEditorScreen}
    />
  </Stack.Group>
);
