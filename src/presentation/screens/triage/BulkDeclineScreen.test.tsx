import { screen } from '@testing-library/react-native';
import {
  buildManyRequests,
  buildStatusMessageTemplates,
  buildTriageResult,
} from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { BulkDeclineScreen } from './BulkDeclineScreen';

const app = setUpTestApp();

it('declines a large selection in batches, and shows the results of all of them', async () => {
  const result = buildTriageResult();
  app.server.stub(
    'get',
    '/status-message-templates',
    buildStatusMessageTemplates(),
  );
  app.server.stub('post', '/triage-decisions', { items: [result] });
  app.renderScreen('BulkDecline', BulkDeclineScreen, {
    requestIds: buildManyRequests(501).map(({ id }) => id),
  });

  await pressByRole('button', 'Decline 501 requests');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('post', '/triage-decisions')).toMatchObject(
    [200, 200, 101].map(length => ({ body: { decisions: { length } } })),
  );
  expect(app.navigations).toMatchObject([
    { name: 'TriageResults', params: { results: [result, result, result] } },
  ]);
});
