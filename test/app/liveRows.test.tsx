import { screen } from '@testing-library/react-native';
import { RowHeading } from '../../src/presentation/components/common/RowHeading';
import { buildRequestSummary } from '../factories/booking';
import { buildChat, buildReply } from '../factories/chat';
import { pressByRole } from '../pressByRole';
import { setUpTestApp } from '../TestApp';
import { launchApp } from './appLifecycle';

jest.mock('../../src/presentation/components/common/RowHeading', () => ({
  RowHeading: jest.fn(
    jest.requireActual('../../src/presentation/components/common/RowHeading')
      .RowHeading,
  ),
}));

const app = setUpTestApp();
const renderHeading = jest.mocked(RowHeading);

function listRenderedNames(): string[] {
  return renderHeading.mock.calls.map(([{ title }]) => title);
}

it('renders only the row of a new request', async () => {
  const items = [buildRequestSummary()];
  const request = buildRequestSummary({ id: 'request-2', clientName: 'Jonas' });
  app.server.stub('get', '/requests', { items, nextCursor: null });
  launchApp(app);
  await screen.findByText('Maya Okafor');
  renderHeading.mockClear();

  items.unshift(request);
  app.services.socketConnector.emitEvent({
    type: 'request.updated',
    requestId: request.id,
    request,
  });

  await screen.findByText('Jonas');
  expect(listRenderedNames()).toEqual(['Jonas']);
});

it('renders only the row of the chat that has a new message', async () => {
  const items = [buildChat()];
  const requestId = 'request-2';
  app.server.stub('get', '/chats', { items, nextCursor: null });
  launchApp(app);
  await pressByRole('tab', 'Chats');
  await screen.findByText('Maya Okafor');
  renderHeading.mockClear();

  items.unshift(buildChat({ requestId, clientName: 'Jonas' }));
  app.services.socketConnector.emitEvent({
    type: 'message.new',
    message: buildReply({ requestId }),
  });

  await screen.findByText('Jonas');
  expect(listRenderedNames()).toEqual(['Jonas']);
});
