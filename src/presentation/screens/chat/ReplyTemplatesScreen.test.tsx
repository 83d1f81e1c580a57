import { fireEvent, screen } from '@testing-library/react-native';
import { buildReplyTemplate } from '../../../../test/factories/chat';
import { setUpTestApp } from '../../../../test/TestApp';
import { ReplyTemplatesScreen } from './ReplyTemplatesScreen';

const app = setUpTestApp();

it('offers to add the first reply', async () => {
  app.server.stub('get', '/reply-templates', { items: [] });
  app.renderScreen('ReplyTemplates', ReplyTemplatesScreen);
  await screen.findByText('No saved replies yet');

  fireEvent.press(screen.getByRole('button', { name: 'Add a saved reply' }));

  expect(app.navigations).toMatchObject([{ name: 'ReplyTemplateEditor' }]);
});

it('opens a reply in the editor', async () => {
  const replyTemplate = buildReplyTemplate();
  app.server.stub('get', '/reply-templates', { items: [replyTemplate] });
  app.renderScreen('ReplyTemplates', ReplyTemplatesScreen);

  fireEvent.press(await screen.findByText('Deposit'));

  expect(app.navigations).toMatchObject([{ params: { replyTemplate } }]);
});
