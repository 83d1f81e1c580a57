import { fireEvent, screen } from '@testing-library/react-native';
import { buildReplyTemplate } from '../../../../test/factories/chat';
import { setUpTestApp } from '../../../../test/TestApp';
import { ReplyTemplateEditorScreen } from './ReplyTemplateEditorScreen';

const app = setUpTestApp();
const replyTemplate = buildReplyTemplate();

it('requires a title and a text', async () => {
  app.renderScreen('ReplyTemplateEditor', ReplyTemplateEditorScreen, {});

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

it('creates a reply under a generated ID', async () => {
  app.server.stub('post', '/reply-templates', replyTemplate);
  app.renderScreen('ReplyTemplateEditor', ReplyTemplateEditorScreen, {});
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Parking');
  fireEvent.changeText(screen.getByLabelText('Reply'), 'Use the yard.');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Reply saved');
  expect(app.server.listCalls('post', '/reply-templates')[0]?.body).toEqual({
    id: expect.any(String),
    title: 'Parking',
    template: 'Use the yard.',
  });
});

describe('an existing reply', () => {
  beforeEach(() => {
    app.renderScreen('ReplyTemplateEditor', ReplyTemplateEditorScreen, {
      replyTemplate,
    });
  });

  it('keeps its placeholders when it is renamed', async () => {
    app.server.stub('put', '/reply-templates/{id}', replyTemplate);
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Payment');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByText('Reply saved');
    expect(app.server.listCalls('put', '/reply-templates/{id}')).toMatchObject([
      { body: { title: 'Payment', template: replyTemplate.template } },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    app.server.stub('delete', '/reply-templates/{id}', undefined);
    fireEvent.press(await screen.findByText('Delete reply'));
    await screen.findByText('Delete this saved reply?');

    fireEvent.press(screen.getByRole('button', { name: 'Delete reply' }));

    expect(await screen.findByText('Reply deleted')).toBeOnTheScreen();
  });
});
