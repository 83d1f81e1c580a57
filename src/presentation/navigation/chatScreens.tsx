import { Stack } from './routes';

export type ChatRoutes = {
  Chat: { requestId: string };
  Automations: undefined;
  ReplyTemplates: undefined;
};

export const chatScreens = <Stack.Group>{null}</Stack.Group>;
