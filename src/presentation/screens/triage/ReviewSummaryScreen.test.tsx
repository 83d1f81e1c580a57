import { screen } from '@testing-library/react-native';
import {
  buildNamedRequests,
  buildStatusMessageTemplates,
} from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { Refusal } from '../../../../test/StubServer';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { addTriageMark } from '../../store/triageMarkStore';
import { ReviewSummaryScreen } from './ReviewSummaryScreen';

const app = setUpTestApp();

beforeEach(() => {
  addTriageMark({ requestId: 'Ada', decision: 'decline' });
  addTriageMark({ requestId: 'Ben', decision: 'shortlist' });
  app.server.stub(
    'get',
    '/status-message-templates',
    buildStatusMessageTemplates(),
  );
  app.server.stub('post', '/triage-decisions', { items: [] });
});

function renderSummary(...newClientNames: string[]) {
  app.server.stub('get', '/requests', {
    items: buildNamedRequests(...newClientNames),
    nextCursor: null,
  });
  app.renderScreen('ReviewSummary', ReviewSummaryScreen);
}

async function applyAndReadBody(buttonName: string) {
  await pressByRole('button', buttonName);
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('post', '/triage-decisions')[0]?.body;
}

it('applies every mark in one call', async () => {
  renderSummary('Ada', 'Ben');

  expect(await applyAndReadBody('Apply 2 marks')).toEqual({
    decisions: [
      { requestId: 'Ada', decision: 'decline' },
      { requestId: 'Ben', decision: 'shortlist' },
    ],
    notifyClient: true,
    declineMessage: 'Sorry, I can’t take this on.',
  });
});

it('omits the mark of a request that is no longer new', async () => {
  renderSummary('Ben');

  expect(await applyAndReadBody('Apply 1 mark')).toMatchObject({
    decisions: [{ requestId: 'Ben' }],
  });
});

it('undoes one mark from the list of its decision', async () => {
  renderSummary('Ada', 'Ben');
  await pressByRole('button', /To decline/);

  await pressByRole('button', 'Undo the mark on Ada');

  expect(await screen.findByText('Apply 1 mark')).toBeOnTheScreen();
});

it('keeps the marks when applying them fails', async () => {
  app.server.stub(
    'post',
    '/triage-decisions',
    new Refusal({ status: 500, code: 'internal', detail: 'Try again.' }),
  );
  renderSummary('Ada', 'Ben');

  await pressByRole('button', 'Apply 2 marks');

  await screen.findByText('Try again.');
  expect(screen.getByText('Apply 2 marks')).toBeOnTheScreen();
});

it('discards every mark after asking', async () => {
  renderSummary('Ada', 'Ben');

  await pressByRole('button', 'Discard marks');
  await pressByRole('button', 'Discard');

  expect(await screen.findByText('No marks to apply')).toBeOnTheScreen();
});
