import { fireEvent, screen } from '@testing-library/react-native';
import { buildRequest } from '../../../../test/factories/booking';
import { buildReplyTemplate } from '../../../../test/factories/chat';
import { buildStatusMessageTemplates } from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { CloseRequestScreen } from './CloseRequestScreen';

const app = setUpTestApp();

function renderEditor(to: 'declined' | 'cancelled', request = buildRequest()) {
  app.server.stub('get', '/requests/{id}', request);
  app.server.stub(
    'get',
    '/status-message-templates',
    buildStatusMessageTemplates(),
  );
  app.server.stub('post', '/requests/{id}/status-changes', {
    ...request,
    status: to,
  });
  app.renderScreen('CloseRequest', CloseRequestScreen, {
    requestId: request.id,
    to,
  });
}

async function submitAndReadBody(buttonName: string) {
  await pressByRole('button', buttonName);
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('post', '/requests/{id}/status-changes')[0]?.body;
}

it('declines with the edited message and the private reason', async () => {
  renderEditor('declined');
  fireEvent.changeText(
    await screen.findByLabelText('Message'),
    'Try Jo next door.',
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Not my style');

  const actual = await submitAndReadBody('Decline request');

  expect(actual).toMatchObject({
    to: 'declined',
    notifyClient: true,
    message: 'Try Jo next door.',
    declineReason: 'Not my style',
  });
});

it('omits the message when it is turned off', async () => {
  renderEditor('declined');
  await pressByRole('switch', 'Message the client');

  const actual = await submitAndReadBody('Decline request');

  expect(actual).toEqual({
    id: expect.any(String),
    to: 'declined',
    notifyClient: false,
  });
});

it('cancels with the default cancellation text', async () => {
  renderEditor('cancelled');

  const actual = await submitAndReadBody('Cancel booking');

  expect(actual).toMatchObject({
    to: 'cancelled',
    message: 'Your booking is cancelled.',
  });
});

it('refuses an empty message while it is turned on', async () => {
  renderEditor('declined');
  fireEvent.changeText(await screen.findByLabelText('Message'), ' ');

  await pressByRole('button', 'Decline request');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Write a message, or turn the message off.',
  );
});

describe('a saved reply', () => {
  const { text } = buildReplyTemplate();

  async function selectSavedReply(): Promise<void> {
    await pressByRole('button', 'Use a saved reply');
    await pressByRole('button', /Deposit/);
  }

  beforeEach(() => {
    app.server.stub('get', '/reply-templates', {
      items: [buildReplyTemplate()],
    });
    renderEditor('declined');
  });

  it('replaces the default message', async () => {
    await selectSavedReply();

    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  });

  it('replaces an edited message only after confirmation', async () => {
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Try Jo.');

    await selectSavedReply();

    await screen.findByText('Replace your message?');
    expect(screen.queryByDisplayValue(text)).toBeNull();
    await pressByRole('button', 'Replace');
    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  });
});

it('says when the client cannot be told', async () => {
  renderEditor('cancelled', buildRequest({ allowedActions: ['cancel'] }));

  expect(await screen.findByText(/they won’t be told/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
